import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions } from 'react-native';

import { type ColorName, createThemedStyles, radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  trailingIcon?: IconName;
  /** The button's share of a ButtonRow. */
  flex?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Receives presses while the button is disabled, so that the screen can show the reason. */
  onDisabledPress?: () => void;
  accessibilityLabel?: string;
}

const MAX_PROPORTIONAL_FONT_SCALE = 1.1;

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'danger',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  trailingIcon,
  flex,
  isDisabled = false,
  isLoading = false,
  onDisabledPress,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Without `flex` the basis is the label's width, which lets a ButtonRow wrap.
  const flexStyle =
    fontScale > MAX_PROPORTIONAL_FONT_SCALE ? { flexGrow: flex, flexShrink: 1 } : { flex };
  const color = isDisabled ? 'muted' : LABEL_COLORS[variant];
  const isWrapped = isDisabled && onDisabledPress !== undefined;
  const button = (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        isDisabled && styles.disabled,
        isWrapped ? styles.wrapped : flexStyle,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={15} color={color} />}
      <Text
        variant={size === 'large' ? 'button' : 'link'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
  if (!isWrapped) return button;
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onDisabledPress} style={flexStyle}>
      {button}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
  },
  large: { minHeight: sizes.button, borderRadius: radii.button },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input, paddingHorizontal: spacing.lg },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.inset, borderColor: colors.border },
  danger: { backgroundColor: colors.inset, borderColor: colors.border },
  disabled: { backgroundColor: colors.border, borderColor: colors.border },
  wrapped: { flexGrow: 1, pointerEvents: 'none' },
  label: { flexShrink: 1 },
}));
