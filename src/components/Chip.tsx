import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  count?: number;
  icon?: IconName;
}

/** One option of a single-choice group. */
export function Chip({ label, isSelected, onPress, count, icon }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" color={isSelected ? 'onPrimary' : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 40,
    paddingHorizontal: 10,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
