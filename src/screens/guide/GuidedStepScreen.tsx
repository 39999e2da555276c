import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useAutosave } from '@/hooks/useAutosave';
import { usePlatform } from '@/hooks/usePlatform';
import { useWorkOrder } from '@/hooks/useWorkOrder';
import { joinDetails } from '@/i18n/format';
import type { RootScreenProps } from '@/navigation/routes';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { saveCurrentStep } from '@/services/orders/steps';

import { StepHeader } from './StepHeader';
import { StepOverviewSheet } from './StepOverviewSheet';
import { StepPage } from './StepPage';

type GuidedStepScreenProps = RootScreenProps<'GuidedStep'>;

export function GuidedStepScreen(props: GuidedStepScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useWorkOrder(props.route.params.workOrderId);
  if (!query.data) return <FallbackScreen title={t('guide.title')} query={query} />;
  const detail = query.data.order.signOff ? { ...query.data, isReadOnly: true } : query.data;
  return <Guide {...props} detail={detail} />;
}

function Guide({
  detail,
  navigation,
  route,
}: GuidedStepScreenProps & { detail: OrderDetail }): ReactElement {
  const { acquireWakeLock } = usePlatform();
  const { mutate: rememberStep } = useAutosave(saveCurrentStep);
  const [isOverviewVisible, setIsOverviewVisible] = useState(false);
  // Read once, because filling in a step can change which one is the first unfinished.
  const [initialIndex] = useState(detail.isReadOnly ? 0 : detail.currentStepIndex);
  // `setParams` would render the whole navigator. A later navigation to this screen overrides it.
  const [selection, setSelection] = useState({ params: route.params, stepId: route.params.stepId });

  const { workOrderId } = route.params;
  const { stepId } = selection.params === route.params ? selection : route.params;
  const { steps, isReadOnly } = detail;
  const step = steps.find(({ id }) => id === stepId) ?? steps[initialIndex] ?? steps[0];
  if (!step) throw new Error(`Template ${detail.template.id} has no step that this role sees`);
  const stepIndex = steps.indexOf(step);
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  useEffect(() => (isReadOnly ? undefined : acquireWakeLock()), [acquireWakeLock, isReadOnly]);
  useEffect(() => {
    if (!isReadOnly) rememberStep({ workOrderId, stepId: step.id });
  }, [isReadOnly, rememberStep, step.id, workOrderId]);

  const openOverview = useCallback(() => setIsOverviewVisible(true), []);

  function openStep(id: string): void {
    setIsOverviewVisible(false);
    setSelection({ params: route.params, stepId: id });
  }

  function finishGuide(): void {
    setIsOverviewVisible(false);
    if (isReadOnly) navigation.goBack();
    else navigation.navigate('Complete', { workOrderId }, { pop: true });
  }

  return (
    <>
      <StepPage
        detail={detail}
        step={step}
        nextStep={nextStep}
        header={
          <StepHeader
            position={stepIndex + 1}
            total={steps.length}
            subtitle={joinDetails(detail.vehicle.plate, detail.template.name)}
            onOpenOverview={openOverview}
          />
        }
        onBack={() => (previousStep ? openStep(previousStep.id) : navigation.goBack())}
        onNext={() => (nextStep ? openStep(nextStep.id) : finishGuide())}
      />
      <StepOverviewSheet
        detail={detail}
        currentStepId={step.id}
        isVisible={isOverviewVisible}
        onSelectStep={openStep}
        onFinish={finishGuide}
        onClose={() => setIsOverviewVisible(false)}
      />
    </>
  );
}
