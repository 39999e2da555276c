import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/Field';
import { ListCard } from '@/components/ListCard';
import type { CompletionBlocker } from '@/domain/completion';
import type { CompletionLocation } from '@/hooks/useCompletionLocation';
import { useDiagnosticsRerun } from '@/hooks/useDiagnosticsRerun';
import { joinDetails } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { ChecklistRow } from './ChecklistRow';
import { DiagnosticsRow, FirmwareRow } from './DeviceRows';
import { LocationRow } from './LocationRow';
import { getImeiSuffix } from '../devices/deviceText';

interface ChecklistProps {
  detail: OrderDetail;
  blockers: CompletionBlocker[];
  phoneTime: Date;
  location: CompletionLocation;
  isHighlighted: boolean;
}

export function Checklist({
  detail,
  blockers,
  phoneTime,
  location,
  isHighlighted,
}: ChecklistProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workOrderId = detail.order.id;
  const rerun = useDiagnosticsRerun(workOrderId);

  const incompleteStepIds = blockers.flatMap((blocker) =>
    'stepId' in blocker ? blocker.stepId : [],
  );
  const firstIncompleteStep = detail.steps.find(({ id }) => id === incompleteStepIds[0]);
  const codes = blockers.map(({ code }) => code);

  function openStep(stepId?: string): void {
    navigation.navigate('GuidedStep', { workOrderId, stepId }, { pop: true });
  }

  return (
    <Field error={isHighlighted ? t('completion.fixBlockers') : undefined}>
      <ListCard>
        {firstIncompleteStep && (
          <ChecklistRow
            state="blocked"
            title={t('completion.steps.incomplete', { count: incompleteStepIds.length })}
            subtitle={t('completion.steps.next', { title: firstIncompleteStep.title })}
            onPress={() => openStep(firstIncompleteStep.id)}
          />
        )}
        {codes.includes('removal_missing') && (
          <ChecklistRow
            state="blocked"
            title={t('interventions.removal.missing')}
            subtitle={t('interventions.removal.missingHint')}
            onPress={() =>
              openStep(detail.steps.find(({ action }) => action === 'remove_device')?.id)
            }
          />
        )}
        {detail.removedDevices.map(({ device, removal }) => (
          <ChecklistRow
            key={removal.id}
            state="passed"
            title={t('interventions.removal.recorded')}
            subtitle={joinDetails(
              getImeiSuffix(device),
              t(`interventions.dispositions.${removal.disposition}`),
            )}
          />
        ))}
        {codes.includes('device_missing') && (
          <ChecklistRow
            state="blocked"
            title={t('completion.device.missing')}
            subtitle={t('completion.device.missingHint')}
            onPress={() => navigation.navigate('AddDevice', { workOrderId })}
          />
        )}
        {detail.devices.map((device) => [
          <DiagnosticsRow
            key={`diagnostics-${device.id}`}
            detail={detail}
            device={device}
            phoneTime={phoneTime}
            isRerunning={rerun.isRunning}
          />,
          <FirmwareRow key={`firmware-${device.id}`} detail={detail} device={device} />,
        ])}
        {!detail.order.signOff && <LocationRow location={location} />}
      </ListCard>
    </Field>
  );
}
