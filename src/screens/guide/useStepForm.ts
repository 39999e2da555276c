import { useEffect, useState } from 'react';

import type { Step } from '@/database/schema/library';
import type { RequirementError, StepValue, StepValues } from '@/domain/requirements';
import { getStepErrors } from '@/domain/steps';
import { useServiceMutation } from '@/hooks/useServiceMutation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { saveStepResult } from '@/services/orders/steps';

interface StepForm {
  values: StepValues;
  errors: Map<string, RequirementError>;
  saveError: Error | null;
  setValue: (requirementId: string, value: StepValue) => void;
  /** Calls `onConfirmed` once everything on the step is stored. */
  confirmStep: (onConfirmed: () => void) => void;
}

/** Saves each change at once. Edits are also kept in state, so that typing never waits for SQLite. */
export function useStepForm(detail: OrderDetail, step: Step): StepForm {
  const { mutate: saveResult, error: saveError } = useServiceMutation(saveStepResult);
  const [edits, setEdits] = useState<StepValues>({});

  const workOrderId = detail.order.id;
  const stepId = step.id;
  const values = {
    ...detail.stepResults.find((result) => result.stepId === stepId)?.values,
    ...edits,
  };

  const deviceSerial = detail.isReadOnly ? undefined : detail.devices[0]?.serial;
  const emptyPrefillId = step.requirements.find(
    ({ id, prefill }) => prefill === 'device_serial' && values[id] === undefined,
  )?.id;
  useEffect(() => {
    if (emptyPrefillId === undefined || deviceSerial === undefined) return;
    saveResult({ workOrderId, stepId, values: { [emptyPrefillId]: deviceSerial } });
  }, [deviceSerial, emptyPrefillId, saveResult, stepId, workOrderId]);

  // Every save carries all edits, so that it also repairs an earlier save that failed.
  function setValue(requirementId: string, value: StepValue): void {
    const nextEdits = { ...edits, [requirementId]: value };
    setEdits(nextEdits);
    saveResult({ workOrderId, stepId, values: nextEdits });
  }

  function confirmStep(onConfirmed: () => void): void {
    saveResult(
      { workOrderId, stepId, values: edits, isConfirmed: true },
      { onSuccess: onConfirmed },
    );
  }

  return {
    values,
    errors: getStepErrors(step, values, detail.photos),
    saveError,
    setValue,
    confirmStep,
  };
}
