import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: 5, borderRadius: radii.full, backgroundColor: colors.primary },
}));
