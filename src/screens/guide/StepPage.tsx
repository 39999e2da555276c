import { Fragment, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type LayoutChangeEvent, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Step } from '@/database/schema/library';
import { isOrderReadOnly } from '@/domain/orderStatus';
import { usePlatform } from '@/hooks/usePlatform';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { RequirementInput } from './inputs/RequirementInput';
import { isActionUnfinished, StepAction } from './StepAction';
import { StepImage } from './StepImage';
import { useStepForm } from './useStepForm';

// Requirement ids are slugs, so none can equal this key.
const ACTION_KEY = '#action';

interface StepPageProps {
  detail: OrderDetail;
  step: Step;
  header: ReactElement;
  isLastStep: boolean;
  onBack: () => void;
  onNext: () => void;
}

/** Stays mounted from step to step, because mounting the scroll view and footer delays Next. */
export function StepPage({
  detail,
  step,
  header,
  isLastStep,
  onBack,
  onNext,
}: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const { playHaptic } = usePlatform();
  const form = useStepForm(detail, step);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const inputOffsets = useRef(new Map<string | undefined, number>());

  const { isReadOnly } = detail;
  const isDeviceMissing = isActionUnfinished(detail, step.action);
  const [firstInvalidKey] = isDeviceMissing ? [ACTION_KEY] : form.errors.keys();

  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [step.id]);

  function recordOffset(key: string, event: LayoutChangeEvent): void {
    inputOffsets.current.set(key, event.nativeEvent.layout.y);
  }

  function highlightInvalidInputs(): void {
    form.highlightErrors();
    playHaptic('error');
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: inputOffsets.current.get(firstInvalidKey) });
  }

  const lastLabelKey = isReadOnly ? 'common.done' : 'guide.finish';
  const footer = (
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

  return (
    <Screen header={header} footer={footer} scrollRef={scrollView}>
      {isReadOnly && (
        <Banner
          tone="neutral"
          icon="lock"
          message={t(
            isOrderReadOnly(detail.order) ? 'errors.order_read_only' : 'errors.order_signed',
          )}
        />
      )}
      <Fragment key={step.id}>
        <Text role="heading" variant="heading">
          {step.title}
        </Text>
        {step.imageUrls.map((imageUrl) => (
          <StepImage key={imageUrl} imageUrl={imageUrl} title={step.title} />
        ))}
        <Text>{step.body}</Text>
        {step.warning !== null && <Banner tone="accent" message={step.warning} />}
        {step.action !== null && (
          <View onLayout={(event) => recordOffset(ACTION_KEY, event)}>
            <StepAction
              detail={detail}
              action={step.action}
              isHighlighted={form.isHighlighted && isDeviceMissing}
            />
          </View>
        )}
        {step.requirements.map((requirement) => (
          <View key={requirement.id} onLayout={(event) => recordOffset(requirement.id, event)}>
            <RequirementInput
              detail={detail}
              stepId={step.id}
              requirement={requirement}
              value={form.values[requirement.id] ?? null}
              errorCode={form.errors.get(requirement.id)}
              isHighlighted={form.isHighlighted}
              onChange={(value) => form.setValue(requirement.id, value)}
            />
          </View>
        ))}
      </Fragment>
    </Screen>
  );
}
