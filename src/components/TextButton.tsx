import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text, useLineHeight } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  accessibilityLabel?: string;
}

/** Occupies one line of text in the layout; its touch target extends above and below that line. */
export function TextButton({
  label,
  onPress,
  icon,
  color = 'accent',
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const marginVertical = (useLineHeight('link') - sizes.touchTarget) / 2;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, { marginVertical }]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="link" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
});
