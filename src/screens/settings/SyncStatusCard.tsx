import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { SYNC_INDICATOR_STYLES } from '@/components/SyncBadge';
import { Text } from '@/components/Text';
import { useSyncNow } from '@/hooks/useSync';
import { type SyncIndicator, useSyncIndicator } from '@/hooks/useSyncIndicator';
import { formatDateTime, formatTime } from '@/i18n/format';
import { useSyncStatusStore } from '@/store/syncStatusStore';

export function SyncStatusCard(): ReactElement {
  const { t } = useTranslation();
  const indicator = useSyncIndicator();
  const isSyncing = useSyncStatusStore((status) => status.isSyncing);
  const sync = useSyncNow();
  return (
    <Card>
      <Row wrap>
        <Row style={styles.summary}>{indicator && <SyncStatusSummary {...indicator} />}</Row>
        <View style={styles.action}>
          <Button
            size="small"
            icon="arrows-rotate"
            label={t('sync.syncNow')}
            isLoading={isSyncing}
            onPress={() => sync.mutate()}
          />
        </View>
      </Row>
    </Card>
  );
}

function SyncStatusSummary({
  state,
  pendingOrderCount,
  lastPulledAt,
}: SyncIndicator): ReactElement {
  const { t } = useTranslation();
  const formatDate = dayjs().isSame(lastPulledAt, 'day') ? formatTime : formatDateTime;
  return (
    <>
      <IconTile {...SYNC_INDICATOR_STYLES[state]} />
      <Column fill gap="none">
        <Text variant="bodyStrong">
          {pendingOrderCount > 0
            ? t('sync.status.pendingCount', { count: pendingOrderCount })
            : t(`sync.status.${state}`)}
        </Text>
        <Text variant="caption" color="muted">
          {lastPulledAt === null
            ? t('sync.status.neverSynced')
            : t('sync.status.lastSynced', { time: formatDate(lastPulledAt) })}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // On one line the summary takes the spare width; once wrapped, the button fills its own line.
  summary: { flexGrow: 100, flexBasis: 180 },
  action: { flexGrow: 1 },
});
