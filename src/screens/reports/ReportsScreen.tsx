import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Deferred } from '@/components/Deferred';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { SearchResultList } from '@/components/SearchResultList';
import { SectionHeader } from '@/components/SectionHeader';
import { SyncBanner } from '@/components/SyncBanner';
import { TabHeader } from '@/components/TabHeader';
import { useReports } from '@/hooks/useReports';
import { formatDay } from '@/i18n/format';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { spacing } from '@/theme';

import { ReportCard } from './ReportCard';

const PAGE_SIZE = 40;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState({ searchText: '', limit: PAGE_SIZE });
  const query = useReports(options);
  const reports = query.data ?? [];
  const header = <TabHeader title={t('reports.title')} />;

  if (query.data?.length === 0 && options.searchText === '' && !query.isPlaceholderData) {
    return (
      <Screen header={header} hasIconPattern>
        <NoReports />
      </Screen>
    );
  }

  function loadNextPage(): void {
    if (reports.length === options.limit)
      setOptions(({ searchText }) => ({ searchText, limit: reports.length + PAGE_SIZE }));
  }

  return (
    <Screen header={header} layout="fill">
      <Column style={styles.controls}>
        <SearchField
          placeholder={t('reports.searchPlaceholder')}
          value={options.searchText}
          onChangeText={(searchText) => setOptions({ searchText, limit: PAGE_SIZE })}
        />
        <SyncBanner />
      </Column>
      <Deferred>
        <SearchResultList
          data={reports}
          keyExtractor={(report) => report.workOrderId}
          renderItem={({ item, index }) => {
            const day = formatDay(item.completedAt);
            const previous = reports[index - 1];
            return (
              <Column style={styles.item}>
                {(!previous || formatDay(previous.completedAt) !== day) && (
                  <SectionHeader title={day} />
                )}
                <ReportCard report={item} />
              </Column>
            );
          }}
          ListEmptyComponent={
            query.data ? (
              <EmptyState
                icon="magnifying-glass"
                title={t('reports.noMatch.title')}
                message={t('reports.noMatch.message')}
              />
            ) : (
              <QueryFallback query={query} />
            )
          }
          onEndReached={loadNextPage}
          contentContainerStyle={styles.list}
        />
      </Deferred>
    </Screen>
  );
}

function NoReports(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <EmptyState
      icon="file-lines"
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    >
      <Button
        icon="clipboard-list"
        label={t('reports.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'WorkOrders' })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  item: { paddingBottom: spacing.md },
});
