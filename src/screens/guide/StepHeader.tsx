import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { joinDetails } from '@/i18n/format';
import { spacing } from '@/theme';

import { StepOverviewButton } from './StepOverviewButton';
import { useGuide } from './useGuide';

interface PositionHeaderProps {
  position: number;
  total: number;
  subtitle: string;
}

const PositionHeader = memo(function PositionHeader({
  position,
  total,
  subtitle,
}: PositionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('guide.stepPosition', { position, total })}
        subtitle={subtitle}
        trailing={<StepOverviewButton />}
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
});

export function StepHeader(): ReactElement {
  const { detail, stepIndex } = useGuide();
  return (
    <PositionHeader
      position={stepIndex + 1}
      total={detail.steps.length}
      subtitle={joinDetails(detail.vehicle.plate, detail.template.name)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
