import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import type { Step } from '@/database/schema/library';
import { usePlatform } from '@/hooks/usePlatform';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { ACTION_KEY, isActionUnfinished } from './StepAction';
import { useStepForm } from './useStepForm';

interface StepFooterProps {
  detail: OrderDetail;
  step: Step;
  isLastStep: boolean;
  onBack: () => void;
  onNext: () => void;
  /** Receives the first invalid requirement's id, or `ACTION_KEY`, after a tap on the disabled Next. */
  onInvalidInput: (inputKey: string) => void;
}

export function StepFooter({
  detail,
  step,
  isLastStep,
  onBack,
  onNext,
  onInvalidInput,
}: StepFooterProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const form = useStepForm();
  const { isReadOnly } = detail;
  const [firstInvalidKey] = isActionUnfinished(detail, step.action)
    ? [ACTION_KEY]
    : form.errors.keys();

  function highlightInvalidInputs(): void {
    form.highlightErrors();
    playHaptic('error');
    Keyboard.dismiss();
    if (firstInvalidKey !== undefined) onInvalidInput(firstInvalidKey);
  }

  const lastLabelKey = isReadOnly ? 'common.done' : 'guide.finish';
  return (
    <>
      <ErrorBanner error={form.saveError} />
      <ButtonRow>
        <Button flex={1} variant="secondary" label={t('guide.back')} onPress={onBack} />
        <Button
          flex={2.3}
          label={t(isLastStep ? lastLabelKey : 'guide.next')}
          trailingIcon="arrow-right"
          isDisabled={!isReadOnly && firstInvalidKey !== undefined}
          onDisabledPress={highlightInvalidInputs}
          onPress={isReadOnly ? onNext : () => form.confirmStep(onNext)}
        />
      </ButtonRow>
    </>
  );
}
