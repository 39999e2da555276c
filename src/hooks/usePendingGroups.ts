import type { UseQueryResult } from '@tanstack/react-query';

import { listPendingGroups, type PendingGroup } from '@/database/queries/pendingGroups';

import { useDatabaseQuery } from './useDatabaseQuery';

export function usePendingGroups(): UseQueryResult<PendingGroup[]> {
  return useDatabaseQuery(['pendingGroups'], ({ database }) => listPendingGroups(database.reader));
}
