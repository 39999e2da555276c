import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { Position } from '@/platform';

import { usePlatform } from './usePlatform';

const QUERY_KEY = ['phonePosition'];
const LOCATION_TIMEOUT_MS = 10_000;
const REFRESH_INTERVAL_MS = 30_000;

/** Locates the phone without any system dialog. The returned function never waits for a fix. */
export function usePhonePosition(isEnabled: boolean): () => Position | null {
  const { getPosition } = usePlatform();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const result = await getPosition(LOCATION_TIMEOUT_MS, { mayPrompt: false });
      return result.status === 'located' ? result.position : null;
    },
    enabled: isEnabled && isFocused,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
  return () => queryClient.getQueryData<Position | null>(QUERY_KEY) ?? null;
}
