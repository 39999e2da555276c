import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Chip } from './Chip';
import { Row } from './Layout';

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
    <Row role="radiogroup" aria-label={accessibilityLabel} wrap gap="none" style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ group: { columnGap: spacing.sm } });
