import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/i18n/errorMessages';

import { Banner } from './Banner';

/** Shows the error of a mutation, and nothing while there is none. */
export function ErrorBanner({ error }: { error: Error | null }): ReactElement | null {
  // Subscribes to the language, which `getErrorMessage` reads.
  useTranslation();
  const message = error ? getErrorMessage(error) : undefined;
  useAnnouncement(message);
  return message ? <Banner tone="danger" icon="circle-exclamation" message={message} /> : null;
}
