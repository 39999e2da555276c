import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

/** The content for a query without data: it is loading, it failed, or its record is gone. */
export function QueryFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  if (query.isPending) return <Skeleton />;
  if (query.isError) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  return (
    <EmptyState
      icon="box-archive"
      title={t('common.notFound.title')}
      message={t('common.notFound.message')}
    />
  );
}
