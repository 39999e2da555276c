import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorName;
  backgroundColor?: ColorName;
  /** Aligns the icon, instead of its touch target, with the end of the parent. */
  isFlush?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'text',
  backgroundColor,
  isFlush = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[
        styles.button,
        isFlush && styles.flush,
        backgroundColor && { backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flush: { marginRight: -14 },
});
