import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { usePlatform } from '@/hooks/usePlatform';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { isActionUnfinished } from './StepAction';
import { useGuide } from './useGuide';
import { useStepForm } from './useStepForm';
import { ACTION_KEY, type StepScroll } from './useStepScroll';

interface StepButtonsProps {
  nextLabelKey: 'guide.next' | 'guide.finish' | 'common.done';
  isNextDisabled: boolean;
  onBack: () => void;
  onNext: () => void;
  onDisabledNext: () => void;
}

const StepButtons = memo(function StepButtons(props: StepButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button flex={1} variant="secondary" label={t('guide.back')} onPress={props.onBack} />
      <Button
        flex={2.3}
        label={t(props.nextLabelKey)}
        trailingIcon="arrow-right"
        isDisabled={props.isNextDisabled}
        onDisabledPress={props.onDisabledNext}
        onPress={props.onNext}
      />
    </ButtonRow>
  );
});

interface StepFooterProps {
  /** Receives the first invalid input after a tap on the disabled Next. */
  onInvalidInput: StepScroll['scrollToInput'];
}

export function StepFooter({ onInvalidInput }: StepFooterProps): ReactElement {
  const navigation = useRootNavigation();
  const { playHaptic } = usePlatform();
  const { detail, step, stepIndex, openStep, finishGuide } = useGuide();
  const form = useStepForm();
  const { steps, isReadOnly } = detail;
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];
  const [firstInvalidKey] = isActionUnfinished(detail, step.action)
    ? [ACTION_KEY]
    : form.errors.keys();

  function leaveStep(): void {
    if (nextStep) openStep(nextStep.id);
    else finishGuide();
  }

  const goForward = useLatestCallback(() =>
    isReadOnly ? leaveStep() : form.confirmStep(leaveStep),
  );
  const goBack = useLatestCallback(() =>
    previousStep ? openStep(previousStep.id) : navigation.goBack(),
  );
  const highlightInvalidInputs = useLatestCallback(() => {
    form.highlightErrors();
    playHaptic('error');
    Keyboard.dismiss();
    if (firstInvalidKey !== undefined) onInvalidInput(step.id, firstInvalidKey);
  });

  const lastLabelKey = isReadOnly ? 'common.done' : 'guide.finish';
  return (
    <>
      <ErrorBanner error={form.saveError} />
      <StepButtons
        nextLabelKey={nextStep ? 'guide.next' : lastLabelKey}
        isNextDisabled={!isReadOnly && firstInvalidKey !== undefined}
        onBack={goBack}
        onNext={goForward}
        onDisabledNext={highlightInvalidInputs}
      />
    </>
  );
}
