import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { createThemedStyles, radii } from '@/theme';

import { useGuide } from './useGuide';

export const StepOverviewButton = memo(function StepOverviewButton(): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  const title = t('guide.overview.title');
  return (
    <>
      <IconButton
        isFlush
        icon="list-ol"
        color="muted"
        accessibilityLabel={title}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet icon="list-ol" title={title} isVisible={isVisible} onClose={closeSheet}>
        <StepOverview onSelect={closeSheet} />
      </BottomSheet>
    </>
  );
});

function StepOverview({ onSelect }: { onSelect: () => void }): ReactElement {
  const { t } = useTranslation();
  const { detail, stepIndex, openStep, finishGuide } = useGuide();
  const { steps, doneStepIds, isReadOnly } = detail;
  const doneBadge = <Badge icon="check" tone="success" label={t('guide.overview.done')} />;

  function selectStep(stepId: string): void {
    onSelect();
    openStep(stepId);
  }

  function selectReview(): void {
    onSelect();
    finishGuide();
  }

  return (
    <>
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.title}
            leading={<StepNumber position={index + 1} isCurrent={index === stepIndex} />}
            trailing={doneStepIds.includes(step.id) ? doneBadge : undefined}
            onPress={() => selectStep(step.id)}
          />
        ))}
      </ListCard>
      {!isReadOnly && doneStepIds.length === steps.length && (
        <Button
          trailingIcon="arrow-right"
          label={t('guide.overview.review')}
          onPress={selectReview}
        />
      )}
    </>
  );
}

function StepNumber({
  position,
  isCurrent,
}: {
  position: number;
  isCurrent: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.number, isCurrent && styles.current]}>
      <Text variant="label" color={isCurrent ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.4}>
        {position}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: tints.neutral,
  },
  current: { backgroundColor: colors.primary },
}));
