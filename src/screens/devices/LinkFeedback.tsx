import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Plate } from '@/components/Plate';
import { Text } from '@/components/Text';
import { joinDetails } from '@/i18n/format';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { getDeviceCaption, getModelName } from './deviceText';
import type { DeviceLinking } from './useDeviceLinking';

interface LinkFeedbackProps {
  detail: OrderDetail;
  linking: DeviceLinking;
}

/** The confirmation sheet of a link that needs one, or else the link's error. */
export function LinkFeedback({ detail, linking }: LinkFeedbackProps): ReactElement {
  const { t } = useTranslation();
  const request = linking.unconfirmedRequest;
  if (!request) return <ErrorBanner error={linking.error} />;

  const { device, isRelink, isUnsupportedModel } = request;
  const modelWarning = t('devices.unsupportedModel.message', {
    model: getModelName(device),
    template: detail.template.name,
    models: detail.template.appliesToModels.join(', '),
  });
  const sheetProps = {
    isVisible: true,
    isLoading: linking.isLinking,
    error: linking.error,
    onConfirm: () => linking.confirmLink(request),
    onClose: linking.cancelLink,
  };
  if (request.isRemoval) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('interventions.removal.elsewhere.title')}
        message={t('interventions.removal.elsewhere.message', {
          vehicle: joinDetails(device.plate, device.companyName),
        })}
        confirmLabel={t('interventions.removal.elsewhere.submit')}
      />
    );
  }
  if (!isRelink) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('devices.unsupportedModel.title')}
        message={modelWarning}
        confirmLabel={t('devices.unsupportedModel.confirm')}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      icon="right-left"
      title={t('devices.relink.title')}
      message={t('devices.relink.message')}
      confirmLabel={t('devices.relink.confirm')}
    >
      <Card variant="inset">
        <Row justify="center" gap="sm" wrap>
          {device.plate !== null && <Plate plate={device.plate} />}
          <Icon name="arrow-right" color="muted" />
          <Plate plate={detail.vehicle.plate} />
        </Row>
        <Text variant="caption" color="muted" align="center">
          {joinDetails(getDeviceCaption(device), device.companyName)}
        </Text>
      </Card>
      {isUnsupportedModel && <Banner tone="accent" message={modelWarning} />}
    </ConfirmSheet>
  );
}
