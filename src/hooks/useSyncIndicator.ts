import type { SyncSummary } from '@/database/queries/syncState';
import type { SyncStatus } from '@/services/sync/status';
import { useSessionStore } from '@/store/sessionStore';
import { useSyncStatusStore } from '@/store/syncStatusStore';

import { useSyncSummary } from './useSync';

export type SyncIndicatorState =
  'expired' | 'error' | 'offline' | 'syncing' | 'pending' | 'up_to_date';

export interface SyncIndicator extends SyncSummary {
  state: SyncIndicatorState;
}

function getIndicatorState(
  summary: SyncSummary,
  status: SyncStatus,
  isSessionExpired: boolean,
): SyncIndicatorState {
  // Signing in needs the server, so an expired session is not mentioned while offline.
  if (isSessionExpired) return status.isOnline ? 'expired' : 'offline';
  if (summary.errorOrderCount > 0) return 'error';
  if (!status.isOnline) return 'offline';
  if (status.isSyncing || status.pullProgress) return 'syncing';
  if (status.pullErrorCode !== null) return 'error';
  return summary.pendingItemCount > 0 ? 'pending' : 'up_to_date';
}

/** The outbox, the engine and the session as one state. Null until the outbox has been read. */
export function useSyncIndicator(): SyncIndicator | null {
  const { data: summary } = useSyncSummary();
  const isSessionExpired = useSessionStore((session) => session.status === 'expired');
  const state = useSyncStatusStore(
    (status) => summary && getIndicatorState(summary, status, isSessionExpired),
  );
  return summary && state ? { ...summary, state } : null;
}
