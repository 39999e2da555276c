import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';

interface ChipGroupProps {
  options: readonly string[];
  selectedOption: string | null;
  accessibilityLabel: string;
  onSelect: (option: string) => void;
}

export function ChipGroup({
  options,
  selectedOption,
  accessibilityLabel,
  onSelect,
}: ChipGroupProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
