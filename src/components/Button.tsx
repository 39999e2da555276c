import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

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
  /** The button's share of a Row. */
  flex?: number;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Receives presses while the button is disabled, so that the screen can show the reason. */
  onDisabledPress?: () => void;
  accessibilityLabel?: string;
}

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
  const color = isDisabled ? 'muted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-disabled={isDisabled}
      aria-busy={isLoading}
      // Pressable replaces aria-disabled with any defined `disabled`, including false.
      disabled={isLoading || (isDisabled && !onDisabledPress) || undefined}
      onPress={isDisabled ? onDisabledPress : onPress}
      style={[
        styles.button,
        styles[variant],
        styles[size],
        isDisabled && styles.disabled,
        { flex },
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
  label: { flexShrink: 1 },
}));
