import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureButton } from '@/components/CaptureButton';
import { Field } from '@/components/Field';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import type { Step } from '@/database/schema/library';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { DeviceTestRows } from './DeviceTestRows';
import { RemovalAction } from './RemovalAction';
import { MountingSection } from '../devices/MountingSection';
import { DevicesSection } from '../orders/detail/DevicesSection';
import { RemovedDevicesSection } from '../orders/detail/RemovedDevicesSection';

interface StepActionProps {
  detail: OrderDetail;
  action: NonNullable<Step['action']>;
  isHighlighted: boolean;
}

/** A test does not block the guide, because it can follow later. */
export function isActionUnfinished(detail: OrderDetail, action: Step['action']): boolean {
  if (action === 'link_device') return detail.devices.length === 0;
  return action === 'remove_device' && detail.removedDevices.length === 0;
}

/** The part of a step that concerns the order's trackers. */
export const StepAction = memo(function StepAction({
  detail,
  action,
  isHighlighted,
}: StepActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (action === 'locate_device') return <MountingSection detail={detail} />;
  if (action === 'remove_device') {
    if (!detail.isReadOnly) return <RemovalAction detail={detail} isHighlighted={isHighlighted} />;
    return (
      <Column>
        <RemovedDevicesSection detail={detail} />
      </Column>
    );
  }
  if (detail.devices.length === 0 && !detail.isReadOnly) {
    return (
      <Field
        label={t('guide.device.label')}
        error={isHighlighted ? t('guide.device.missing') : undefined}
      >
        <CaptureButton
          icon="microchip"
          label={t('orders.devices.add')}
          isInvalid={isHighlighted}
          onPress={() => navigation.navigate('AddDevice', { workOrderId: detail.order.id })}
        />
      </Field>
    );
  }
  return action === 'link_device' ? (
    <Column>
      <DevicesSection detail={detail} />
    </Column>
  ) : (
    <ListCard>
      <DeviceTestRows detail={detail} />
    </ListCard>
  );
});
