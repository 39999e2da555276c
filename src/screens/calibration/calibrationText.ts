import {
  type CalibratedSensor,
  type CalibrationPoint,
  getSensorKind,
  getTemperatureOffset,
} from '@/domain/calibration';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format';

export const SENSOR_ICONS = { temperature: 'temperature-half', fuel: 'gas-pump' } as const;

export function formatVolume(litres: number): string {
  return i18n.t('calibration.fuel.value', { value: formatNumber(litres) });
}

export function formatTemperature(celsius: number): string {
  return i18n.t('calibration.temperature.value', { value: formatNumber(celsius) });
}

export function getCalibrationSummary(
  sensor: CalibratedSensor,
  points: CalibrationPoint[],
): string {
  const lastPoint = points.at(-1);
  if (!lastPoint) return i18n.t('calibration.notCalibrated');
  if (getSensorKind(sensor) === 'fuel') {
    const volume = formatVolume(lastPoint.referenceValue);
    return i18n.t('calibration.fuel.summary', { count: points.length, volume });
  }
  const celsius = getTemperatureOffset(lastPoint);
  const offset = (celsius > 0 ? '+' : '') + formatTemperature(celsius);
  return i18n.t('calibration.temperature.summary', { offset });
}
