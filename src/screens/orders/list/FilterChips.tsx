import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import type { OrderFilter } from '@/database/queries/orderSummaries';
import { useOrderCounts } from '@/hooks/useOrderSummaries';
import { spacing } from '@/theme';

const FILTERS: OrderFilter[] = ['all', 'open', 'in_progress', 'completed', 'synced'];

interface FilterChipsProps {
  searchText: string;
  selectedFilter: OrderFilter;
  onSelect: (filter: OrderFilter) => void;
}

interface FilterChipProps extends Pick<FilterChipsProps, 'onSelect'> {
  filter: OrderFilter;
  count: number | undefined;
  isSelected: boolean;
}

const FilterChip = memo(function FilterChip({
  filter,
  onSelect,
  ...chipProps
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const label = filter === 'all' ? t('orders.list.all') : t(`common.status.${filter}`);
  return <Chip label={label} onPress={() => onSelect(filter)} {...chipProps} />;
});

export const FilterChips = memo(function FilterChips({
  searchText,
  selectedFilter,
  onSelect,
}: FilterChipsProps): ReactElement {
  const counts = useOrderCounts(searchText).data;
  const chipList = useRef<ScrollView>(null);

  // "Show all orders" selects the first chip, which can be scrolled out of view.
  useEffect(() => {
    if (selectedFilter === 'all') chipList.current?.scrollTo({ x: 0 });
  }, [selectedFilter]);

  return (
    <ScrollView
      ref={chipList}
      horizontal
      role="radiogroup"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map((filter) => (
        <FilterChip
          key={filter}
          filter={filter}
          count={counts?.[filter]}
          isSelected={filter === selectedFilter}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  chips: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
