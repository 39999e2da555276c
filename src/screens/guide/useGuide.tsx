import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import type { Step } from '@/database/schema/library';
import { useAutosave } from '@/hooks/useAutosave';
import { usePlatform } from '@/hooks/usePlatform';
import type { RootStackParamList } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { saveCurrentStep } from '@/services/orders/steps';

interface Guide {
  detail: OrderDetail;
  step: Step;
  stepIndex: number;
  openStep: (stepId: string) => void;
  finishGuide: () => void;
}

interface GuideProviderProps {
  detail: OrderDetail;
  params: RootStackParamList['GuidedStep'];
  children: ReactNode;
}

const GuideContext = createContext<Guide | null>(null);

/** Selects the current step and stores it. */
export function GuideProvider({ detail, params, children }: GuideProviderProps): ReactElement {
  const navigation = useRootNavigation();
  const { acquireWakeLock } = usePlatform();
  const { mutate: rememberStep } = useAutosave(saveCurrentStep);
  // Read once, because filling in a step can change which one is the first unfinished.
  const [initialIndex] = useState(detail.isReadOnly ? 0 : detail.currentStepIndex);
  // `setParams` would render the whole navigator. A later navigation to this screen overrides it.
  const [selection, setSelection] = useState({ params, stepId: params.stepId });

  const { workOrderId } = params;
  const { stepId } = selection.params === params ? selection : params;
  const { steps, isReadOnly } = detail;
  const step = steps.find(({ id }) => id === stepId) ?? steps[initialIndex] ?? steps[0];
  if (!step) throw new Error(`Template ${detail.template.id} has no step that this role sees`);

  useEffect(() => (isReadOnly ? undefined : acquireWakeLock()), [acquireWakeLock, isReadOnly]);
  useEffect(() => {
    if (!isReadOnly) rememberStep({ workOrderId, stepId: step.id });
  }, [isReadOnly, rememberStep, step.id, workOrderId]);

  function openStep(id: string): void {
    setSelection({ params, stepId: id });
  }

  function finishGuide(): void {
    if (isReadOnly) navigation.goBack();
    else navigation.navigate('Complete', { workOrderId }, { pop: true });
  }

  const guide = { detail, step, stepIndex: steps.indexOf(step), openStep, finishGuide };
  return <GuideContext value={guide}>{children}</GuideContext>;
}

/** Another step, or a commit, renders only the components that call this. */
export function useGuide(): Guide {
  const guide = use(GuideContext);
  if (!guide) throw new Error('useGuide requires a GuideProvider');
  return guide;
}
