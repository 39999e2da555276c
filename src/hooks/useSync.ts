import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import { getSyncSummary, type SyncSummary } from '@/database/queries/syncState';
import type { SyncNotice } from '@/database/schema/sync';
import { type ConflictView, listConflicts, listNotices } from '@/database/sync/conflicts';
import { dismissConflicts, dismissNotice, retrySync } from '@/services/sync/actions';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

export function useSyncSummary(): UseQueryResult<SyncSummary> {
  return useDatabaseQuery(['syncSummary'], ({ database }) => getSyncSummary(database.reader));
}

export function useSyncNow(): UseMutationResult<void, Error, void> {
  return useServiceMutation(({ sync }) => sync.syncNow());
}

export function useRetrySync(): UseMutationResult<void, Error, string | null> {
  return useServiceMutation(retrySync);
}

export function useSyncConflicts(workOrderId: string): UseQueryResult<ConflictView[]> {
  return useDatabaseQuery(['syncConflicts', workOrderId], ({ database }) =>
    listConflicts(database.reader, workOrderId),
  );
}

export function useDismissConflicts(): UseMutationResult<void, Error, string> {
  return useServiceMutation(dismissConflicts);
}

export function useSyncNotices(): UseQueryResult<SyncNotice[]> {
  return useDatabaseQuery(['syncNotices'], ({ database }) => listNotices(database.reader));
}

export function useDismissNotice(): UseMutationResult<void, Error, SyncNotice> {
  return useServiceMutation(dismissNotice);
}
