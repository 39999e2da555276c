import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles, radii, spacing, type Tone, useTheme } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  variant?: 'raised' | 'inset';
  borderTone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  variant = 'raised',
  borderTone,
  onPress,
  accessibilityLabel,
  style,
}: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    styles[variant],
    borderTone && { borderColor: colors[borderTone] },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  raised: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.inset },
}));
