import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface FallbackScreenProps {
  title: string;
  query: UseQueryResult;
}

/** A stack screen whose query has no data. */
export function FallbackScreen({ title, query }: FallbackScreenProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
