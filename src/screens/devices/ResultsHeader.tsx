import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

interface ResultsHeaderProps {
  count: number;
  /** More devices may match than the search returns. */
  isTruncated: boolean;
  hasSearchText: boolean;
  isSearching: boolean;
}

export function ResultsHeader({
  count,
  isTruncated,
  hasSearchText,
  isSearching,
}: ResultsHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  const countKey = hasSearchText ? 'devices.search.matchCount' : 'devices.search.deviceCount';
  return (
    <Row justify="space-between" gap="sm" wrap style={styles.header}>
      <Text role="heading" aria-live="polite" variant="section" color="muted">
        {t(isTruncated ? 'devices.search.truncatedCount' : countKey, { count })}
      </Text>
      {isSearching && (
        <Text variant="badge" color="muted">
          {t('devices.search.searching')}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: 2 },
});
