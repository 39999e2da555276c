import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { PermissionStatus } from '@/platform';

import { usePlatform } from './usePlatform';

interface CameraPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestAccess: () => void;
}

/** Reads the status again in the foreground, because the user can change it in Settings. */
export function useCameraPermission(): CameraPermission {
  const { cameraPermission, lifecycle } = usePlatform();
  const { data, isError, refetch } = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => cameraPermission.getStatus(),
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: () => cameraPermission.requestAccess(),
    onSettled: () => refetch(),
  });

  useEffect(() => lifecycle.addListener(() => void refetch()), [lifecycle, refetch]);

  return { status: isError ? 'denied' : (data ?? null), requestAccess: () => request.mutate() };
}
