import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import {
  type CalibratedSensor,
  type CalibrationPoint,
  findSlopeChanges,
  getSensorKind,
  getTemperatureOffset,
  hasEnoughPoints,
  type SensorKind,
  TEMPERATURE_TOLERANCE,
} from '@/domain/calibration';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { i18n } from '@/i18n';

import {
  formatTemperature,
  formatVolume,
  getCalibrationSummary,
  SENSOR_ICONS,
} from './calibrationText';

function getMessage(kind: SensorKind, [point]: CalibrationPoint[]): string {
  if (!point) return i18n.t(`calibration.${kind}.instructions`);
  if (kind === 'fuel') return i18n.t('calibration.fuel.nextPortion');
  return i18n.t('calibration.temperature.comparison', {
    rawValue: formatTemperature(point.rawValue),
    referenceValue: formatTemperature(point.referenceValue),
  });
}

function getWarning(kind: SensorKind, points: CalibrationPoint[]): string | null {
  if (kind === 'fuel') {
    const volumes = findSlopeChanges(points).map((point) => formatVolume(point.referenceValue));
    if (volumes.length === 0) return null;
    return i18n.t('calibration.fuel.slopeChange', { volumes: volumes.join(', ') });
  }
  const offsets = points.map(getTemperatureOffset).map(Math.abs);
  if (offsets.every((offset) => offset <= TEMPERATURE_TOLERANCE)) return null;
  const tolerance = formatTemperature(TEMPERATURE_TOLERANCE);
  return i18n.t('calibration.temperature.largeOffset', { tolerance });
}

interface CalibrationSummaryProps {
  sensor: CalibratedSensor;
  points: CalibrationPoint[];
}

export function CalibrationSummary({ sensor, points }: CalibrationSummaryProps): ReactElement {
  const kind = getSensorKind(sensor);
  const warning = getWarning(kind, points);
  const tone = hasEnoughPoints(sensor, points) ? 'success' : 'info';
  const title = getCalibrationSummary(sensor, points);
  useAnnouncement(title);
  return (
    <Card>
      <Row gap="lg">
        <IconTile icon={SENSOR_ICONS[kind]} tone={warning === null ? tone : 'accent'} size={56} />
        <Column fill gap="xs" aria-live="polite">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {getMessage(kind, points)}
          </Text>
        </Column>
      </Row>
      {warning !== null && <Banner tone="accent" message={warning} />}
    </Card>
  );
}
