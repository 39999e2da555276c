import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useIsTechnician } from '@/hooks/useIsTechnician';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getLastSetupApn, openSetupMessage } from '@/services/commands/setupMessage';

import type { DeviceSelection } from './LinkedDeviceLoader';
import { SetupMessageSheet, type SetupValues } from './SetupMessageSheet';

/** Opens the SMS app at once if the SIM's number and an APN are known, and otherwise asks first. */
export function SetupMessageButton({ detail, device }: DeviceSelection): ReactElement | null {
  const { t } = useTranslation();
  const isTechnician = useIsTechnician();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lastApn = useDatabaseQuery(['lastSetupApn'], getLastSetupApn).data;
  const opening = useServiceMutation(openSetupMessage);
  if (!isTechnician || detail.isReadOnly || lastApn === undefined) return null;

  const { imei, deviceLinkId } = device;
  const apn = opening.variables?.apn ?? lastApn;
  const simPhoneNumber = device.simPhoneNumber ?? '';
  const isComplete = simPhoneNumber !== '' && apn !== '';

  function openSheet(): void {
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function openMessage(values: SetupValues): void {
    const input = { ...values, workOrderId: detail.order.id, deviceLinkId, imei };
    opening.mutate(input, { onSuccess: closeSheet });
  }

  return (
    <Column gap="lg">
      <Button
        variant="secondary"
        size="small"
        icon="comment-sms"
        label={t('devices.setupMessage.open')}
        isLoading={opening.isPending}
        onPress={isComplete ? () => openMessage({ simPhoneNumber, apn }) : openSheet}
      />
      {isComplete && (
        <Row>
          <Column fill>
            <Text variant="caption" color="muted">
              {t('devices.setupMessage.recipient', { phoneNumber: simPhoneNumber, apn })}
            </Text>
          </Column>
          <TextButton
            label={t('devices.sim.edit')}
            accessibilityLabel={t('devices.setupMessage.editLabel')}
            onPress={openSheet}
          />
        </Row>
      )}
      {opening.isSuccess && (
        <Text variant="caption" aria-live="polite">
          {t('devices.setupMessage.unchanged')} {t('devices.setupMessage.opened')}
        </Text>
      )}
      {!isSheetVisible && <ErrorBanner error={opening.error} />}
      <SetupMessageSheet
        values={{ simPhoneNumber, apn }}
        isVisible={isSheetVisible}
        isLoading={opening.isPending}
        error={opening.error}
        onSubmit={openMessage}
        onClose={closeSheet}
      />
    </Column>
  );
}
