import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import DropDownPicker from 'react-native-dropdown-picker';

import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '@/theme';

import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';

// The open list is a ScrollView inside the form's, so it cannot be virtualised.
const MAX_VISIBLE_OPTION_COUNT = 40;
const MIN_SEARCHABLE_OPTION_COUNT = 7;

interface SelectOption {
  label: string;
  value: string;
}

interface SelectFieldProps extends FieldProps {
  label: string;
  placeholder: string;
  options: SelectOption[];
  value: string | null;
  onChange: (value: string) => void;
}

export function SelectField({
  placeholder,
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const searchKey = searchText.trim().toLowerCase();
  const visibleOptions = options
    .filter((option) => option.value === value || option.label.toLowerCase().includes(searchKey))
    .filter((option, index) => option.value === value || index < MAX_VISIBLE_OPTION_COUNT);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <DropDownPicker
        open={isOpen}
        setOpen={setIsOpen}
        onClose={() => setSearchText('')}
        items={visibleOptions}
        value={value}
        setValue={(getValue: (previousValue: string | null) => string) => onChange(getValue(value))}
        placeholder={placeholder}
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        scrollViewProps={{ nestedScrollEnabled: true, keyboardShouldPersistTaps: 'handled' }}
        searchable={options.length >= MIN_SEARCHABLE_OPTION_COUNT}
        disableLocalSearch
        onChangeSearchText={setSearchText}
        translation={{
          SEARCH_PLACEHOLDER: t('common.search'),
          NOTHING_TO_SHOW: t('common.noMatch'),
        }}
        props={{
          role: 'combobox',
          'aria-label': fieldProps.label,
          'aria-expanded': isOpen,
          'aria-valuetext': selectedLabel,
        }}
        itemProps={{ role: 'menuitem' }}
        ArrowDownIconComponent={() => <Icon name="chevron-down" size={14} color="muted" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" size={14} color="muted" />}
        TickIconComponent={() => <Icon name="check" size={14} color="accent" />}
        theme={colorScheme === 'dark' ? 'DARK' : 'LIGHT'}
        style={[styles.box, styles.input, fieldProps.error !== undefined && styles.invalid]}
        dropDownContainerStyle={[styles.box, styles.list]}
        listItemContainerStyle={styles.option}
        textStyle={styles.text}
        placeholderStyle={styles.mutedText}
        listMessageTextStyle={styles.mutedText}
        searchContainerStyle={styles.search}
        searchTextInputStyle={[styles.box, styles.input, styles.text]}
        searchPlaceholderTextColor={colors.muted}
      />
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { borderRadius: radii.input, borderColor: colors.border, backgroundColor: colors.card },
  input: { minHeight: sizes.input, paddingHorizontal: 14 },
  invalid: { borderColor: colors.danger },
  list: { position: 'relative', top: 0, borderTopWidth: 0, maxHeight: 270 },
  option: { height: 'auto', minHeight: sizes.touchTarget, paddingHorizontal: 14 },
  text: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
  mutedText: { color: colors.muted },
  search: { padding: spacing.sm, borderBottomColor: colors.border },
}));
