import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Field } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  isDisabled?: boolean;
  error?: string;
}

export function Checkbox({
  label,
  isChecked,
  onChange,
  isDisabled = false,
  error,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Field error={error}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={[styles.row, error !== undefined && styles.invalid]}
      >
        <View style={[styles.box, isChecked && styles.checked]}>
          {isChecked && <Icon name="check" size={14} color="onPrimary" />}
        </View>
        <Text style={styles.label}>{label}</Text>
      </Touchable>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
