import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@/theme';

import { Row } from './Layout';

interface SegmentedProgressProps {
  value: number;
  total: number;
  accessibilityLabel: string;
  trackColor?: ColorName;
}

const Segment = memo(function Segment({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.segment, { backgroundColor: colors[color] }]} />;
});

export function SegmentedProgress({
  value,
  total,
  accessibilityLabel,
  trackColor = 'border',
}: SegmentedProgressProps): ReactElement {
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
        <Segment key={index} color={index < value ? 'primary' : trackColor} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 5, borderRadius: radii.full } });
