import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { DeviceSummary } from '@/database/queries/deviceSearch';
import { isModelSupported } from '@/domain/deviceModels';
import { formatImei } from '@/domain/imei';
import { i18n } from '@/i18n';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { getModelName } from './deviceText';
import { HighlightedText } from './HighlightedText';

interface DeviceCardProps {
  device: DeviceSummary;
  detail?: OrderDetail;
  searchKey: string;
  onPress: () => void;
}

function getLinkBadge({ id, vehicleId, plate }: DeviceSummary, detail?: OrderDetail): BadgeProps {
  if (detail?.devices.some((linked) => linked.id === id)) {
    return { icon: 'check', tone: 'info', label: i18n.t('devices.link.thisOrder') };
  }
  if (vehicleId === null) {
    return { icon: 'box', tone: 'success', label: i18n.t('devices.link.inStock') };
  }
  const label = plate
    ? i18n.t('devices.link.onVehicle', { plate })
    : i18n.t('devices.link.installed');
  return { icon: 'link', tone: 'accent', label };
}

export function DeviceCard({ device, detail, searchKey, onPress }: DeviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { imei, serial, model, firmware } = device;
  const isUnsupportedModel = detail !== undefined && !isModelSupported(model, detail.template);
  return (
    <Card onPress={onPress}>
      <Row>
        <IconTile icon="microchip" tone={isUnsupportedModel ? 'neutral' : 'info'} />
        <Column fill gap="none">
          <Text variant="bodyStrong">{getModelName(device)}</Text>
          <Text variant="monospaceSmall">
            <HighlightedText
              variant="monospaceSmall"
              text={formatImei(imei)}
              searchKey={searchKey}
            />
          </Text>
          {isUnsupportedModel && (
            <Text variant="caption" color="muted">
              {t('devices.unsupportedModel.title')}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" size={13} color="muted" />
      </Row>
      <Divider />
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="caption" color="muted">
          {t('devices.serialPrefix')}{' '}
          <HighlightedText variant="label" text={serial} searchKey={searchKey} />
          {firmware !== null && ` · ${t('devices.firmwareCaption', { firmware })}`}
        </Text>
        <Badge {...getLinkBadge(device, detail)} />
      </Row>
    </Card>
  );
}
