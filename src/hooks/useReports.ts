import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  listReports,
  type ReportListOptions,
  type ReportSummary,
} from '@/database/queries/reports';
import { openReport, shareReport, type ShareReportInput } from '@/services/reports/exportReport';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceMutation } from './useServiceMutation';

export function useReports(options: ReportListOptions): UseQueryResult<ReportSummary[]> {
  return useDatabaseQuery(
    ['reports', options],
    ({ database }) => listReports(database.reader, options),
    { placeholderData: keepPreviousData },
  );
}

export function useOpenReport(): UseMutationResult<void, Error, string> {
  return useServiceMutation(openReport);
}

export function useShareReport(): UseMutationResult<void, Error, ShareReportInput> {
  return useServiceMutation(shareReport);
}
