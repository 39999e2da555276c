import type { ReactElement } from 'react';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Banner } from './Banner';

/** Shows the error of a mutation, and nothing while there is none. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  return (
    error && <Banner tone="danger" icon="circle-exclamation" message={getErrorMessage(error)} />
  );
}
