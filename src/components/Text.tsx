import { memo, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
} from 'react-native';

import {
  buildStylesByKey,
  type ColorName,
  createThemedStyles,
  type TextVariant,
  typography,
} from '@/theme';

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

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[variantStyles[variant], colorStyles[color], align && alignStyles[align], style]}
      {...textProps}
    />
  );
});

// Unlike CSS, Yoga does not shrink by default, so long text would overflow a row instead of wrapping.
const variantStyles = StyleSheet.create(
  buildStylesByKey(typography, (font) => ({ ...font, flexShrink: 1 })),
);
const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const useColorStyles = createThemedStyles(({ colors }) =>
  buildStylesByKey(colors, (color) => ({ color })),
);
