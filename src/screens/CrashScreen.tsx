import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { ErrorState } from '@/components/ErrorState';
import { Screen } from '@/components/Screen';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen hasIconPattern>
      <ErrorState error={error} onRetry={() => resetErrorBoundary()} />
    </Screen>
  );
}
