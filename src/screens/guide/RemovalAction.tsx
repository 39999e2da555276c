import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Disposition } from '@/api/types';
import { CaptureButton } from '@/components/CaptureButton';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Field } from '@/components/Field';
import { Column, Row } from '@/components/Layout';
import { TextButton } from '@/components/TextButton';
import { useExistingDevices } from '@/hooks/useExistingDevices';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { removeDevice, undoRemoval } from '@/services/devices/deviceRemovals';
import type { ExistingDevice } from '@/services/devices/existingDevices';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { DeviceHeading } from '../devices/DeviceHeading';

const DISPOSITIONS: Disposition[] = [
  'van_stock',
  'returned_faulty',
  'left_with_customer',
  'not_found',
];

interface RemovalActionProps {
  detail: OrderDetail;
  isHighlighted: boolean;
}

function RemovalCard({
  detail,
  isHighlighted,
  device,
  disposition,
}: RemovalActionProps & ExistingDevice): ReactElement {
  const { t } = useTranslation();
  const removal = useServiceMutation(removeDevice);
  const undoing = useServiceMutation(undoRemoval);
  const reference = { workOrderId: detail.order.id, deviceId: device.id };
  const undoAction = {
    label: t('interventions.removal.undo'),
    onPress: () => undoing.mutate(reference),
  };
  return (
    <Card borderTone={isHighlighted ? 'danger' : undefined}>
      <DeviceHeading device={device} />
      <Field
        label={t('interventions.removal.question')}
        action={disposition ? undoAction : undefined}
      >
        <ChipRow accessibilityLabel={t('interventions.removal.question')}>
          {DISPOSITIONS.map((option) => (
            <Chip
              key={option}
              label={t(`interventions.dispositions.${option}`)}
              isSelected={option === disposition}
              onPress={() => removal.mutate({ ...reference, disposition: option })}
            />
          ))}
        </ChipRow>
      </Field>
      <ErrorBanner error={removal.error ?? undoing.error} />
    </Card>
  );
}

/** Choosing where a tracker goes records its removal. */
export function RemovalAction(props: RemovalActionProps): ReactElement | null {
  const { detail, isHighlighted } = props;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const candidates = useExistingDevices(detail.order)?.filter(
    ({ device }) => !detail.devices.some(({ id }) => id === device.id),
  );
  if (!candidates) return null;

  function openDeviceSearch(): void {
    navigation.navigate('AddDevice', { workOrderId: detail.order.id, isRemoval: true });
  }

  const error = isHighlighted ? t('interventions.removal.missingHint') : undefined;
  if (candidates.length === 0) {
    return (
      <Field error={error} hint={t('interventions.mounting.noDevice')}>
        <CaptureButton
          icon="microchip"
          label={t('interventions.removal.identify')}
          isInvalid={isHighlighted}
          onPress={openDeviceSearch}
        />
      </Field>
    );
  }
  return (
    <Column>
      <Field error={error}>
        {candidates.map((candidate) => (
          <RemovalCard key={candidate.device.id} {...props} {...candidate} />
        ))}
      </Field>
      <Row>
        <TextButton
          icon="magnifying-glass"
          label={t('interventions.removal.another')}
          onPress={openDeviceSearch}
        />
      </Row>
    </Column>
  );
}
