import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';

import type { RequirementError, StepValue, StepValues } from '@/domain/requirements';
import { getStepErrors, getStoredValues } from '@/domain/steps';
import { useAutosave } from '@/hooks/useAutosave';
import { saveStepResult } from '@/services/orders/steps';

import { useGuide } from './useGuide';

export interface StepForm {
  values: StepValues;
  errors: Map<string, RequirementError>;
  saveError: Error | null;
  isHighlighted: boolean;
  highlightErrors: () => void;
  setValue: (requirementId: string, value: StepValue) => void;
  /** Calls `onConfirmed` once every edit is stored. */
  confirmStep: (onConfirmed: () => void) => void;
}

const StepFormContext = createContext<StepForm | null>(null);

/** Saves each change at once. Edits are also kept in state, so that typing never waits for SQLite. */
export function StepFormProvider({ children }: { children: ReactNode }): ReactElement {
  const { detail, step } = useGuide();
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
  const values = { ...getStoredValues(detail.stepResults, step.id), ...edits };

  // Every save carries all edits, so that it also covers a save that was skipped or failed.
  useEffect(() => {
    if (Object.keys(edits).length > 0) saveResult({ workOrderId, stepId, values: edits });
  }, [edits, saveResult, stepId, workOrderId]);

  const setValue = useCallback((requirementId: string, value: StepValue) => {
    setEdits((previousEdits) => ({ ...previousEdits, [requirementId]: value }));
  }, []);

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
  const form = { values, errors, saveError, isHighlighted, highlightErrors, setValue, confirmStep };
  return <StepFormContext value={form}>{children}</StepFormContext>;
}

/** The form of the current step. A change renders only the components that call this. */
export function useStepForm(): StepForm {
  const form = use(StepFormContext);
  if (!form) throw new Error('useStepForm requires a StepFormProvider');
  return form;
}
