import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type SpacingName } from '@/theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  wrap,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...layoutProps }: LayoutProps): ReactElement {
  return <Column align={align} style={[styles.row, style]} {...layoutProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
