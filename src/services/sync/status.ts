/** The engine's transient state. What is waiting or has failed comes from the outbox instead. */
export interface SyncStatus {
  /** For display only: it can be wrong, so it must not prevent a request. */
  isOnline: boolean;
  /** True during a full sync: at start, on reconnect, on foreground and for "Sync now". */
  isSyncing: boolean;
  pullErrorCode: string | null;
  /** Set while a pull has more pages. A first sync receives the user's orders first. */
  pullProgress: { pulledCount: number; remainingCount: number } | null;
  /** The sent fraction, from 0 to 1, of each running upload by attachment id. */
  uploadProgress: Record<string, number>;
}

export type UpdateSyncStatus = (changes: Partial<SyncStatus>) => void;

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  pullErrorCode: null,
  pullProgress: null,
  uploadProgress: {},
};
