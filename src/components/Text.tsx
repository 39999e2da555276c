import type { ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import { type ColorName, type TextVariant, typography, useTheme } from '@/theme';

const MAX_FONT_SCALE = 2;

/** The height of one line at the phone's text size. */
export function useLineHeight(variant: TextVariant): number {
  const { fontScale } = useWindowDimensions();
  return typography[variant].lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

// Unlike CSS, Yoga does not shrink by default, so long text would overflow a row instead of wrapping.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
