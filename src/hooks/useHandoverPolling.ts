import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { Handover } from '@/api/types';
import { awaitHandover } from '@/services/commands/handovers';

import { useServiceContext } from './useServiceContext';

const POLL_RESTART_DELAY_MS = 3_000;

/** Stores the result of a pending handover without waiting for the next pull. */
export function useHandoverPolling({ id, status }: Handover): void {
  const context = useServiceContext();
  const isFocused = useIsFocused();
  useQuery({
    queryKey: ['handoverPoll', id],
    queryFn: () => awaitHandover(context, id),
    enabled: isFocused && status === 'pending',
    refetchInterval: POLL_RESTART_DELAY_MS,
    gcTime: 0,
  });
}
