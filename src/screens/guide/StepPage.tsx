import { type ReactElement, useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Screen } from '@/components/Screen';
import type { Step } from '@/database/schema/library';
import { isOrderReadOnly } from '@/domain/orderStatus';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { StepContent } from './StepContent';
import { StepFooter } from './StepFooter';
import { StepFormProvider } from './useStepForm';

interface StepPageProps {
  detail: OrderDetail;
  step: Step;
  nextStep: Step | undefined;
  header: ReactElement;
  onBack: () => void;
  onNext: () => void;
}

/**
 * Stays mounted from step to step, and mounts `nextStep` hidden, in a background render, so that
 * Next mounts nothing.
 */
export function StepPage({
  detail,
  step,
  nextStep,
  header,
  onBack,
  onNext,
}: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const inputOffsets = useRef(new Map<string, number>());
  const hiddenStepId = useDeferredValue<string | undefined | null>(nextStep?.id, null);
  const mountedSteps = detail.steps.filter(({ id }) => id === step.id || id === hiddenStepId);

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [step.id]);

  function recordOffset(stepId: string, inputKey: string, offset: number): void {
    inputOffsets.current.set(`${stepId}/${inputKey}`, offset);
  }

  function scrollToInput(inputKey: string): void {
    scrollView.current?.scrollTo({ y: inputOffsets.current.get(`${step.id}/${inputKey}`) });
  }

  const footer = (
    <StepFooter
      detail={detail}
      step={step}
      isLastStep={!nextStep}
      onBack={onBack}
      onNext={onNext}
      onInvalidInput={scrollToInput}
    />
  );
  return (
    <StepFormProvider detail={detail} step={step}>
      <Screen header={header} footer={footer} scrollRef={scrollView}>
        {detail.isReadOnly && (
          <Banner
            tone="neutral"
            icon="lock"
            message={t(
              isOrderReadOnly(detail.order) ? 'errors.order_read_only' : 'errors.order_signed',
            )}
          />
        )}
        {mountedSteps.map((mountedStep) => (
          <StepContent
            key={mountedStep.id}
            detail={detail}
            step={mountedStep}
            isHidden={mountedStep !== step}
            onInputLayout={recordOffset}
          />
        ))}
      </Screen>
    </StepFormProvider>
  );
}
