import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CaptureButton } from '@/components/CaptureButton';
import { Field } from '@/components/Field';
import { Column } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import type { Step } from '@/database/schema/library';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { DeviceTestRows } from './DeviceTestRows';
import { DevicesSection } from '../orders/detail/DevicesSection';

interface StepActionProps {
  detail: OrderDetail;
  action: NonNullable<Step['action']>;
  isHighlighted: boolean;
}

/** The part of a step that is done on another screen. */
export function StepAction({ detail, action, isHighlighted }: StepActionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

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
}
