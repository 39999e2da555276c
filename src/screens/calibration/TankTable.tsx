import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { ListCard } from '@/components/ListCard';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { type CalibrationPoint, findSlopeChanges } from '@/domain/calibration';
import { formatUngroupedNumber } from '@/i18n/format';
import { sizes, spacing } from '@/theme';

import { formatVolume } from './calibrationText';

interface TankTableProps {
  points: CalibrationPoint[];
  /** Null on a read-only order. */
  onDelete: ((point: CalibrationPoint) => void) | null;
}

/** The newest row comes first, next to the form that added it. */
export const TankTable = memo(function TankTable({
  points,
  onDelete,
}: TankTableProps): ReactElement | null {
  const { t } = useTranslation();
  if (points.length === 0) return null;
  const slopeChanges = findSlopeChanges(points);
  return (
    <>
      <SectionHeader title={t('calibration.fuel.table')} />
      <ListCard>
        <Row justify="space-between" style={[styles.header, onDelete && styles.editableHeader]}>
          <Text variant="label" color="muted" style={styles.label}>
            {t('calibration.fuel.referenceValue')}
          </Text>
          <Text variant="label" color="muted" align="right">
            {t('calibration.fuel.rawValue')}
          </Text>
        </Row>
        {[...points].reverse().map((point) => {
          const volume = formatVolume(point.referenceValue);
          return (
            <Row key={point.referenceValue} gap="sm" style={styles.row}>
              <Row fill wrap gap="sm" style={styles.volume}>
                <Text variant="bodyStrong">{volume}</Text>
                {slopeChanges.includes(point) && (
                  <Badge
                    icon="triangle-exclamation"
                    tone="accent"
                    label={t('calibration.fuel.slopeBadge')}
                  />
                )}
              </Row>
              <Text variant="monospace">{formatUngroupedNumber(point.rawValue)}</Text>
              {onDelete && (
                <IconButton
                  icon="trash"
                  color="muted"
                  accessibilityLabel={t('calibration.fuel.delete', { volume })}
                  onPress={() => onDelete(point)}
                />
              )}
            </Row>
          );
        })}
      </ListCard>
    </>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.md },
  editableHeader: { paddingRight: sizes.touchTarget + spacing.sm },
  label: { flexShrink: 1 },
  row: { minHeight: sizes.touchTarget },
  volume: { paddingVertical: spacing.sm },
});
