import { useEffect, useState } from 'react';

import type { Step } from '@/database/schema/library';
import type { RequirementError, StepValue, StepValues } from '@/domain/requirements';
import { getStepErrors } from '@/domain/steps';
import { useAutosave } from '@/hooks/useAutosave';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { saveStepResult } from '@/services/orders/steps';

interface StepForm {
  values: StepValues;
  errors: Map<string, RequirementError>;
  saveError: Error | null;
  isHighlighted: boolean;
  highlightErrors: () => void;
  setValue: (requirementId: string, value: StepValue) => void;
  /** Calls `onConfirmed` once every edit is stored. */
  confirmStep: (onConfirmed: () => void) => void;
}

/** Saves each change at once. Edits are also kept in state, so that typing never waits for SQLite. */
export function useStepForm(detail: OrderDetail, step: Step): StepForm {
  const {
    mutate: saveResult,
    error: saveError,
    getIsPending,
  } = useAutosave(saveStepResult, step.id);
  const [edits, setEdits] = useState<StepValues>({});
  const [isHighlighted, setIsHighlighted] = useState(false);
  const [stepId, setStepId] = useState(step.id);
  if (stepId !== step.id) {
    setStepId(step.id);
    setEdits({});
    setIsHighlighted(false);
  }

  const workOrderId = detail.order.id;
  const storedValues = detail.stepResults.find((result) => result.stepId === step.id)?.values;
  const values = { ...storedValues, ...edits };

  // Every save carries all edits, so that it also covers a save that was skipped or failed.
  useEffect(() => {
    if (Object.keys(edits).length > 0) saveResult({ workOrderId, stepId, values: edits });
  }, [edits, saveResult, stepId, workOrderId]);

  function setValue(requirementId: string, value: StepValue): void {
    setEdits((previousEdits) => ({ ...previousEdits, [requirementId]: value }));
  }

  const [device] = detail.devices;
  const emptySerialInput = step.requirements.find(
    ({ id, prefill }) => prefill === 'device_serial' && values[id] === undefined,
  );
  if (device && emptySerialInput && !detail.isReadOnly)
    setValue(emptySerialInput.id, device.serial);

  function confirmStep(onConfirmed: () => void): void {
    const hasUnsavedEdits = getIsPending() || saveError !== null;
    saveResult(
      { workOrderId, stepId, values: edits, isConfirmed: true },
      hasUnsavedEdits ? onConfirmed : undefined,
    );
    if (!hasUnsavedEdits) onConfirmed();
  }

  const errors = getStepErrors(step, values, detail.photos);
  const highlightErrors = (): void => setIsHighlighted(true);
  return { values, errors, saveError, isHighlighted, highlightErrors, setValue, confirmStep };
}
