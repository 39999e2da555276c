import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import type { CompletionLocation } from '@/hooks/useCompletionLocation';
import { usePlatform } from '@/hooks/usePlatform';
import { formatNumber } from '@/i18n/format';

import { ChecklistRow } from './ChecklistRow';

export function LocationRow({ location }: { location: CompletionLocation }): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const { state, requestPosition } = location;

  if (state.status === 'locating')
    return <ChecklistRow state="running" title={t('completion.location.locating')} />;

  if (state.status === 'located') {
    const { accuracyMeters } = state.position;
    const accuracy = accuracyMeters !== null && (
      <Text variant="caption" color="muted">
        {t('completion.location.accuracy', { meters: formatNumber(Math.round(accuracyMeters)) })}
      </Text>
    );
    return (
      <ChecklistRow state="passed" title={t('completion.location.located')} accessory={accuracy} />
    );
  }

  const recoverLocation = state.status === 'denied' ? links.openSettings : requestPosition;
  return (
    <ChecklistRow
      state="warning"
      title={t(`completion.location.${state.status}.title`)}
      subtitle={t(`completion.location.${state.status}.hint`)}
      accessory={
        <TextButton
          label={t(`completion.location.${state.status}.action`)}
          onPress={() => void recoverLocation()}
        />
      }
    />
  );
}
