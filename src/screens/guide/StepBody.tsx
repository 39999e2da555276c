import { type ReactElement, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { isOrderReadOnly } from '@/domain/orderStatus';

import { StepContent } from './StepContent';
import { useGuide } from './useGuide';
import { useStepForm } from './useStepForm';
import type { StepScroll } from './useStepScroll';

interface StepBodyProps {
  onStepChange: () => void;
  onInputLayout: StepScroll['recordOffset'];
}

/** Also mounts the next step, hidden and in the background, so that Next mounts no component. */
export function StepBody({ onStepChange, onInputLayout }: StepBodyProps): ReactElement {
  const { t } = useTranslation();
  const { detail, step, stepIndex } = useGuide();
  const form = useStepForm();
  const hiddenIndex = useDeferredValue<number | null>(stepIndex + 1, null);
  const mountedSteps = detail.steps.filter(
    (_, index) => index === stepIndex || index === hiddenIndex,
  );

  useEffect(() => {
    onStepChange();
  }, [onStepChange, step.id]);

  return (
    <>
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
          form={mountedStep === step ? form : null}
          onValueChange={form.setValue}
          onInputLayout={onInputLayout}
        />
      ))}
    </>
  );
}
