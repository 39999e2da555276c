import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/DiscardGuard';
import { Row } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { getErrorMessage } from '@/i18n/errorMessages';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { linkDeviceByIdentifier } from '@/services/devices/linkDeviceByIdentifier';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { LabelIllustration } from './LabelIllustration';
import { ScanLabelButton } from './ScanLabelButton';
import { leaveLinkScreens } from './useDeviceLinking';

export function SelfInstallLinkForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const linking = useServiceMutation(linkDeviceByIdentifier);
  const [identifier, setIdentifier] = useState('');

  function changeIdentifier(text: string): void {
    setIdentifier(text);
    linking.reset();
  }

  function submitIdentifier(): void {
    const input = { workOrderId: detail.order.id, identifier };
    linking.mutate(input, { onSuccess: () => leaveLinkScreens(navigation) });
  }

  const footer = (
    <Row align="stretch" gap="sm">
      <ScanLabelButton variant="secondary" onScanned={changeIdentifier} />
      <Button
        flex={1}
        label={t('devices.selfInstall.submit')}
        isLoading={linking.isPending}
        onPress={submitIdentifier}
      />
    </Row>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('devices.add.title')} subtitle={detail.vehicle.plate} />}
      footer={footer}
    >
      <Text role="heading" variant="heading">
        {t('devices.selfInstall.title')}
      </Text>
      <LabelIllustration caption={t('devices.selfInstall.labelHint')} />
      <TextField
        label={t('devices.selfInstall.identifier')}
        placeholder={t('devices.selfInstall.placeholder')}
        value={identifier}
        onChangeText={changeIdentifier}
        onSubmitEditing={submitIdentifier}
        error={linking.error ? getErrorMessage(linking.error) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        isMonospace
      />
      <DiscardGuard hasChanges={identifier !== ''} />
    </Screen>
  );
}
