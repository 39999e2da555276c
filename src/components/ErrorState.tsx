import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/i18n/errorMessages';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="triangle-exclamation"
      tone="danger"
      title={t('common.loadError')}
      message={getErrorMessage(error)}
    >
      <Button icon="rotate-right" label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
