import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { requiresDevice } from '@/domain/workOrderTypes';
import type { OrderDetail } from '@/services/orders/orderDetail';
import { spacing } from '@/theme';

function TotalCard({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Card style={styles.card}>
      <Column accessible align="center" gap="none">
        <Text variant="heading" maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
        <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Column>
    </Card>
  );
}

export function CompletionTotals({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { template, steps, doneStepIds, devices, photos } = detail;
  const checks = devices.flatMap((device) => device.latestRun?.checks ?? []);
  const passedCount = checks.filter((check) => check.pass).length;
  return (
    <Row gap="sm" align="stretch">
      <TotalCard
        value={`${doneStepIds.length}/${steps.length}`}
        label={t('completion.totals.steps')}
      />
      {requiresDevice(template.workOrderType) && (
        <TotalCard
          value={checks.length > 0 ? `${passedCount}/${checks.length}` : '–'}
          label={t('completion.totals.checks')}
        />
      )}
      <TotalCard
        value={String(photos.length)}
        label={t('completion.totals.photos', { count: photos.length })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: spacing.xs, paddingVertical: 10 },
});
