import { memo, type ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Column } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Step } from '@/database/schema/library';
import { getStepErrors, getStoredValues } from '@/domain/steps';
import type { OrderDetail } from '@/services/orders/orderDetail';

import { RequirementInput } from './inputs/RequirementInput';
import { isActionUnfinished, StepAction } from './StepAction';
import { StepImage } from './StepImage';
import type { StepForm } from './useStepForm';
import { ACTION_KEY, type StepScroll } from './useStepScroll';

interface StepContentProps {
  detail: OrderDetail;
  step: Step;
  /** Null hides the step. */
  form: StepForm | null;
  onValueChange: StepForm['setValue'];
  onInputLayout: StepScroll['recordOffset'];
}

export const StepContent = memo(function StepContent({
  detail,
  step,
  form,
  onValueChange,
  onInputLayout,
}: StepContentProps): ReactElement {
  const values = form?.values ?? getStoredValues(detail.stepResults, step.id);
  const errors = form?.errors ?? getStepErrors(step, values, detail.photos);
  const isHighlighted = form?.isHighlighted ?? false;

  function reportOffset(inputKey: string, event: LayoutChangeEvent): void {
    onInputLayout(step.id, inputKey, event.nativeEvent.layout.y);
  }

  // VoiceOver would announce the error of a hidden input.
  function isErrorShown(requirementId: string): boolean {
    if (!form || !errors.has(requirementId)) return false;
    return isHighlighted || errors.get(requirementId) !== 'missing';
  }

  return (
    <Column style={!form && styles.hidden}>
      <Text role="heading" variant="heading">
        {step.title}
      </Text>
      {step.imageUrls.map((imageUrl) => (
        <StepImage key={imageUrl} imageUrl={imageUrl} title={step.title} isHidden={!form} />
      ))}
      <Text>{step.body}</Text>
      {step.warning !== null && <Banner tone="accent" message={step.warning} />}
      {step.action !== null && (
        <View onLayout={(event) => reportOffset(ACTION_KEY, event)}>
          <StepAction
            detail={detail}
            action={step.action}
            isHighlighted={isHighlighted && isActionUnfinished(detail, step.action)}
          />
        </View>
      )}
      {step.requirements.map((requirement) => (
        <View key={requirement.id} onLayout={(event) => reportOffset(requirement.id, event)}>
          <RequirementInput
            workOrderId={detail.order.id}
            devices={detail.devices}
            photos={detail.photos}
            stepId={step.id}
            requirement={requirement}
            value={values[requirement.id] ?? null}
            errorCode={errors.get(requirement.id)}
            isErrorShown={isErrorShown(requirement.id)}
            isHighlighted={isHighlighted}
            isReadOnly={detail.isReadOnly}
            onValueChange={onValueChange}
          />
        </View>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({ hidden: { display: 'none' } });
