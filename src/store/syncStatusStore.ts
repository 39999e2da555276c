import { create } from 'zustand';

import { INITIAL_SYNC_STATUS, type SyncStatus } from '@/services/sync/status';

export const useSyncStatusStore = create<SyncStatus>()(() => INITIAL_SYNC_STATUS);
