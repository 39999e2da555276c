import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { joinDetails } from '@/i18n/format';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { spacing } from '@/theme';

interface StepHeaderProps {
  detail: OrderDetail;
  stepIndex: number;
  onOpenOverview: () => void;
}

export function StepHeader({ detail, stepIndex, onOpenOverview }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const position = stepIndex + 1;
  const total = detail.steps.length;
  return (
    <>
      <ScreenHeader
        title={t('guide.stepPosition', { position, total })}
        subtitle={joinDetails(detail.vehicle.plate, detail.template.name)}
        trailing={
          <IconButton
            isFlush
            icon="list-ol"
            color="muted"
            accessibilityLabel={t('guide.overview.title')}
            onPress={onOpenOverview}
          />
        }
      />
      <View style={styles.progress}>
        <SegmentedProgress
          value={position}
          total={total}
          accessibilityLabel={t('guide.progress')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
