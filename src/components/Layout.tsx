import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { buildStylesByKey, spacing, type SpacingName } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

function renderLayout(
  { gap = 'md', align, justify, fill, wrap, style, ...viewProps }: LayoutProps,
  baseStyle?: StyleProp<ViewStyle>,
): ReactElement {
  return (
    <View
      style={[
        baseStyle,
        gapStyles[gap],
        align && alignStyles[align],
        justify && justifyStyles[justify],
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Column(props: LayoutProps): ReactElement {
  return renderLayout(props);
}

export function Row(props: LayoutProps): ReactElement {
  return renderLayout(props, styles.row);
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
const gapStyles = StyleSheet.create(buildStylesByKey(spacing, (gap) => ({ gap })));
const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
});
const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-around': { justifyContent: 'space-around' },
  'space-between': { justifyContent: 'space-between' },
});
