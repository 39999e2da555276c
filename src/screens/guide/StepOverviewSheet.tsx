import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { createThemedStyles, radii } from '@/theme';

interface StepOverviewSheetProps {
  detail: OrderDetail;
  currentStepId: string;
  isVisible: boolean;
  onSelectStep: (stepId: string) => void;
  onFinish: () => void;
  onClose: () => void;
}

export function StepOverviewSheet({
  detail: { steps, doneStepIds, isReadOnly },
  currentStepId,
  onSelectStep,
  onFinish,
  ...sheetProps
}: StepOverviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const doneBadge = <Badge icon="check" tone="success" label={t('guide.overview.done')} />;
  return (
    <BottomSheet icon="list-ol" title={t('guide.overview.title')} {...sheetProps}>
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step.id}
            title={step.title}
            leading={<StepNumber position={index + 1} isCurrent={step.id === currentStepId} />}
            trailing={doneStepIds.includes(step.id) ? doneBadge : undefined}
            onPress={() => onSelectStep(step.id)}
          />
        ))}
      </ListCard>
      {!isReadOnly && doneStepIds.length === steps.length && (
        <Button trailingIcon="arrow-right" label={t('guide.overview.review')} onPress={onFinish} />
      )}
    </BottomSheet>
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
