import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedProgress } from '@/components/SegmentedProgress';
import { spacing } from '@/theme';

interface StepHeaderProps {
  position: number;
  total: number;
  subtitle: string;
  onOpenOverview: () => void;
}

export const StepHeader = memo(function StepHeader({
  position,
  total,
  subtitle,
  onOpenOverview,
}: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('guide.stepPosition', { position, total })}
        subtitle={subtitle}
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
});

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
