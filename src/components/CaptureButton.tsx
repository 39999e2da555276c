import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CaptureButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `tile` is a square for a grid. */
  shape?: 'wide' | 'tile';
  isInvalid?: boolean;
  isLoading?: boolean;
}

/** A dashed placeholder button for a missing photo, device or signature. */
export function CaptureButton({
  icon,
  label,
  onPress,
  shape = 'wide',
  isInvalid = false,
  isLoading = false,
}: CaptureButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isInvalid ? 'danger' : 'accent';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={[styles.button, styles[shape], isInvalid && styles.invalid]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={shape === 'wide' ? 'bodyStrong' : 'badge'}
        color={color}
        align="center"
        maxFontSizeMultiplier={shape === 'wide' ? 2 : 1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    backgroundColor: colors.inset,
  },
  wide: { flexDirection: 'row', gap: spacing.md, minHeight: 84, padding: spacing.md },
  tile: { gap: spacing.xs, aspectRatio: 1, paddingHorizontal: spacing.xs },
  invalid: { borderWidth: 2, borderColor: colors.danger, backgroundColor: tints.danger },
  label: { flexShrink: 1 },
}));
