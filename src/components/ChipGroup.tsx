import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';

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
    <ChipRow accessibilityLabel={accessibilityLabel}>
      {options.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === selectedOption}
          onPress={() => onSelect(option)}
        />
      ))}
    </ChipRow>
  );
}
