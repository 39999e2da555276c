import {
  type Dispatch,
  memo,
  type ReactElement,
  type SetStateAction,
  useEffect,
  useRef,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/SearchField';
import type { OrderCounts, OrderFilter } from '@/database/queries/orderSummaries';
import { useOrderCounts } from '@/hooks/useOrderSummaries';
import { spacing } from '@/theme';

const FILTERS: OrderFilter[] = ['all', 'open', 'in_progress', 'completed', 'synced'];

export interface OrderCriteria {
  filter: OrderFilter;
  searchText: string;
}

interface OrderFiltersProps {
  criteria: OrderCriteria;
  onChange: Dispatch<SetStateAction<OrderCriteria>>;
}

interface FilterChipsProps extends Pick<OrderFiltersProps, 'onChange'> {
  selectedFilter: OrderFilter;
  counts: OrderCounts | undefined;
}

const FilterChips = memo(function FilterChips({
  selectedFilter,
  counts,
  onChange,
}: FilterChipsProps): ReactElement {
  const { t } = useTranslation();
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
        <Chip
          key={filter}
          label={filter === 'all' ? t('orders.list.all') : t(`common.status.${filter}`)}
          count={counts?.[filter]}
          isSelected={filter === selectedFilter}
          onPress={() => onChange((criteria) => ({ ...criteria, filter }))}
        />
      ))}
    </ScrollView>
  );
});

export function OrderFilters({ criteria, onChange }: OrderFiltersProps): ReactElement {
  const { t } = useTranslation();
  const counts = useOrderCounts(criteria.searchText).data;
  return (
    <View>
      <View style={styles.search}>
        <SearchField
          placeholder={t('orders.list.searchPlaceholder')}
          value={criteria.searchText}
          onChangeText={(searchText) => onChange({ ...criteria, searchText })}
        />
      </View>
      <FilterChips selectedFilter={criteria.filter} counts={counts} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
  chips: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
