import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Column, Row } from '@/components/Layout';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { useDeleteRemovableFiles, useStorageUsage } from '@/hooks/useStorage';
import { formatFileSize } from '@/i18n/format';
import type { StorageUsage } from '@/services/storage/storageUsage';
import { radii, useTheme } from '@/theme';

const CATEGORIES = [
  { key: 'photoBytes', color: 'primary' },
  { key: 'documentBytes', color: 'info' },
  { key: 'recordBytes', color: 'completed' },
] as const;

export function StorageCard(): ReactElement {
  const { t } = useTranslation();
  const query = useStorageUsage();
  const deletion = useDeleteRemovableFiles();
  const [isConfirming, setIsConfirming] = useState(false);
  if (query.isPending) return <Skeleton cardCount={1} />;
  if (!query.data) return <QueryFallback query={query} />;

  const usage = query.data;
  const totalBytes = usage.photoBytes + usage.documentBytes + usage.recordBytes;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">
          {t('settings.storage.used', { size: formatFileSize(totalBytes) })}
        </Text>
        {usage.removableBytes > 0 ? (
          <TextButton label={t('settings.storage.freeUp')} onPress={() => setIsConfirming(true)} />
        ) : (
          <Text variant="caption" color="muted">
            {t('settings.storage.nothingToFree')}
          </Text>
        )}
      </Row>
      <StorageBreakdown usage={usage} />
      <ConfirmSheet
        isVisible={isConfirming}
        icon="broom"
        title={t('settings.storage.confirmTitle', { size: formatFileSize(usage.removableBytes) })}
        message={t('settings.storage.confirmMessage')}
        confirmLabel={t('settings.storage.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => deletion.mutate(undefined, { onSuccess: () => setIsConfirming(false) })}
      />
    </Card>
  );
}

function StorageBreakdown({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <Row aria-hidden gap="xs">
        {CATEGORIES.filter(({ key }) => usage[key] > 0).map(({ key, color }) => (
          <View
            key={key}
            style={[styles.swatch, { flexGrow: usage[key], backgroundColor: colors[color] }]}
          />
        ))}
      </Row>
      <Row justify="space-between" wrap>
        {CATEGORIES.map(({ key, color }) => (
          <Column key={key} gap="none">
            <Row gap="xs">
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="caption" color="muted">
                {t(`settings.storage.${key}`)}
              </Text>
            </Row>
            <Text variant="label">{formatFileSize(usage[key])}</Text>
          </Column>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: radii.full },
});
