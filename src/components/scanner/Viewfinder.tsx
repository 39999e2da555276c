import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { fixedColors } from '@/theme';

const CORNER_PATHS = [
  'M3 43V21A18 18 0 0 1 21 3h22',
  'M297 3h22a18 18 0 0 1 18 18v22',
  'M337 177v22a18 18 0 0 1-18 18h-22',
  'M43 217H21a18 18 0 0 1-18-18v-22',
];

export function Viewfinder(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 340 220">
        <Path
          d={CORNER_PATHS.join('')}
          fill="none"
          stroke={fixedColors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, width: '100%', maxWidth: 340, height: 220, pointerEvents: 'none' },
});
