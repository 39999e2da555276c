import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { withdrawSignOff } from '@/services/completion/signOff';

export function SignOffBanner({ workOrderId }: { workOrderId: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const withdrawal = useServiceMutation(withdrawSignOff);
  return (
    <>
      <Banner
        tone="accent"
        icon="satellite-dish"
        message={t('common.status.awaiting_diagnostics')}
        action={{ label: t('interventions.reopen.submit'), onPress: () => setIsSheetVisible(true) }}
      >
        <Text variant="caption">{t('interventions.signOff.waitingHint')}</Text>
      </Banner>
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        title={t('interventions.reopen.title')}
        message={t('interventions.reopen.message')}
        confirmLabel={t('interventions.reopen.submit')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(workOrderId)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
