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
        action={{ label: t('jobs.reopen.submit'), onPress: () => setIsSheetVisible(true) }}
      >
        <Text variant="caption">{t('jobs.signOff.waitingHint')}</Text>
      </Banner>
      <ConfirmSheet
        isDestructive
        isVisible={isSheetVisible}
        title={t('jobs.reopen.title')}
        message={t('jobs.reopen.message')}
        confirmLabel={t('jobs.reopen.submit')}
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={() => withdrawal.mutate(workOrderId)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
