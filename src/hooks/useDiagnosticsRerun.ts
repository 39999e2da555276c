import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';

import { getLinkIdsToRerun } from '@/services/diagnostics/outdatedRuns';
import { rerunDiagnostics } from '@/services/diagnostics/runDiagnostics';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { useCurrentTime } from './useCurrentTime';
import { useServiceContext } from './useServiceContext';
import { useWorkOrder } from './useWorkOrder';

const EXPIRY_CHECK_INTERVAL_MS = 5_000;

interface DiagnosticsRerun {
  isRunning: boolean;
  error: Error | null;
}

/** Reruns stale and expired runs, one tracker at a time. After an error it resumes on reconnect. */
export function useDiagnosticsRerun(workOrderId: string): DiagnosticsRerun {
  const context = useServiceContext();
  const { data: detail } = useWorkOrder(workOrderId);
  const now = useCurrentTime(EXPIRY_CHECK_INTERVAL_MS);
  const isOnline = useSyncStatusStore((status) => status.isOnline);
  const isFocused = useIsFocused();
  const [deviceLinkId] = detail ? getLinkIdsToRerun(detail, now) : [];

  const { isFetching, error } = useQuery({
    queryKey: ['diagnosticsRerun', deviceLinkId],
    queryFn: deviceLinkId
      ? () => rerunDiagnostics(context, { workOrderId, deviceLinkId })
      : skipToken,
    enabled: isOnline && isFocused,
    gcTime: 0,
  });
  return { isRunning: isFetching, error };
}
