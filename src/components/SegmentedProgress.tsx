import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@/theme';

import { Row } from './Layout';

interface SegmentedProgressProps {
  value: number;
  total: number;
  accessibilityLabel: string;
  trackColor?: ColorName;
}

export function SegmentedProgress({
  value,
  total,
  accessibilityLabel,
  trackColor = 'border',
}: SegmentedProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      gap="xs"
    >
      {Array.from({ length: total }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index < value ? 'primary' : trackColor] },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: radii.full } });
