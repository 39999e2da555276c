import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/domain/textLimits';
import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** `inset` is for a field inside a card or a sheet. */
  variant?: 'raised' | 'inset';
  icon?: IconName;
  unit?: string;
  isValid?: boolean;
  isMonospace?: boolean;
  /** An IconButton at the end of the input. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  action,
  error,
  warning,
  hint,
  variant = 'raised',
  icon,
  unit,
  isValid = false,
  isMonospace = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} action={action} error={error} warning={warning} hint={hint}>
      <View style={[styles.box, styles[variant], !trailing && styles.withoutTrailing]}>
        <View
          style={[
            styles.border,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        />
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={2}
          maxLength={inputProps.multiline ? MAX_LONG_TEXT_LENGTH : MAX_SHORT_TEXT_LENGTH}
          placeholderTextColor={colors.muted}
          cursorColor={colors.primary}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            isMonospace && Boolean(inputProps.value) && styles.monospace,
            inputProps.multiline && styles.multiline,
          ]}
          {...inputProps}
        />
        {unit !== undefined && <Text color="muted">{unit}</Text>}
        {isValid && <Icon name="circle-check" color="success" />}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.input,
  },
  withoutTrailing: { paddingRight: 14 },
  raised: { backgroundColor: colors.card },
  inset: { backgroundColor: colors.inset },
  // The border is an overlay, so that its wider focused state does not move the text.
  border: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  monospace: { fontFamily: fonts.monospace },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
