import type { DiagnosticCheck, InputName, RemediationKey, User } from '@/api/types';
import { getSensorKind, isCalibratedSensor } from '@/domain/calibration';
import { i18n } from '@/i18n';
import { formatNumber, formatUngroupedNumber } from '@/i18n/format';

import { formatVolume } from '../calibration/calibrationText';

type CheckName = DiagnosticCheck['name'];

const SECONDS_PER_MINUTE = 60;
const AGE_UNITS = [
  { name: 'days', seconds: 86_400 },
  { name: 'hours', seconds: 3_600 },
  { name: 'minutes', seconds: SECONDS_PER_MINUTE },
] as const;

function formatAge(ageSeconds: number): string {
  const unit = AGE_UNITS.find(({ seconds }) => ageSeconds >= 2 * seconds);
  const value = Math.floor(ageSeconds / (unit?.seconds ?? 1));
  return i18n.t(`diagnostics.age.${unit?.name ?? 'seconds'}`, { value });
}

function isInput(name: CheckName): name is InputName {
  return name === 'ignition' || name === 'door' || name === 'driver_key';
}

function isFuelSensor(name: CheckName): boolean {
  return isCalibratedSensor(name) && getSensorKind(name) === 'fuel';
}

function isInputStuck(
  key: RemediationKey | null,
): key is 'input_stuck_active' | 'input_stuck_inactive' {
  return key === 'input_stuck_active' || key === 'input_stuck_inactive';
}

function getInputValueText(name: InputName, { pass, remediationKey }: DiagnosticCheck): string {
  if (pass) return i18n.t(`diagnostics.input.${name}.passed`);
  if (remediationKey === 'not_reported') return i18n.t('diagnostics.value.missing');
  return isInputStuck(remediationKey)
    ? i18n.t(`diagnostics.input.${name}.${remediationKey}.value`)
    : i18n.t('diagnostics.input.notTested');
}

export function getValueText(check: DiagnosticCheck): string {
  const { name, numericValue, unit, signalBars, volumeLitres } = check;
  if (check.meterReading) {
    const { keyOffVolts, keyOnVolts } = check.meterReading;
    return i18n.t('interventions.signOff.readingValue', {
      off: formatNumber(keyOffVolts),
      on: formatNumber(keyOnVolts),
    });
  }
  if (isInput(name)) return getInputValueText(name, check);
  if (numericValue === null) return i18n.t('diagnostics.value.missing');
  const value = formatNumber(numericValue);
  if (isFuelSensor(name))
    return volumeLitres === null ? formatUngroupedNumber(numericValue) : formatVolume(volumeLitres);
  switch (name) {
    case 'last_report':
      return formatAge(numericValue);
    case 'gps_fix':
      return i18n.t('diagnostics.value.satellites', { count: numericValue });
    case 'gsm_signal':
      return signalBars ? i18n.t('diagnostics.value.estimate', { value }) : value;
    default:
      return i18n.t('diagnostics.value.reading', { value, unit: unit ?? '' });
  }
}

/** The line under the value. */
export function getDetailText(check: DiagnosticCheck): string | null {
  const { name, numericValue, hdop, volumeLitres } = check;
  if (numericValue === null) return null;
  if (isFuelSensor(name)) {
    if (volumeLitres === null) return i18n.t('calibration.notCalibrated');
    return i18n.t('diagnostics.value.raw', { value: formatUngroupedNumber(numericValue) });
  }
  if (!hdop) return null;
  if (hdop.value === null) return i18n.t('diagnostics.value.hdopMissing');
  return i18n.t('diagnostics.value.hdop', { value: formatNumber(hdop.value) });
}

export function getLimitText(check: DiagnosticCheck): string {
  const { name, unit, hdop, signalBars } = check;
  const upperLimit = hdop?.max ?? check.max ?? Infinity;
  const limits = { min: formatUngroupedNumber(check.min), max: formatUngroupedNumber(upperLimit) };
  if (check.meterReading) return i18n.t('interventions.signOff.readingLimit');
  if (isInput(name)) return i18n.t(`diagnostics.input.${name}.limit`);
  if (isFuelSensor(name)) return i18n.t('diagnostics.limit.rawRange', limits);
  switch (name) {
    case 'last_report':
      return i18n.t('diagnostics.limit.age', { minutes: upperLimit / SECONDS_PER_MINUTE });
    case 'gps_fix':
      return i18n.t('diagnostics.limit.gps', limits);
    case 'gsm_signal':
      return signalBars
        ? i18n.t('diagnostics.limit.signalBars', { ...limits, ...signalBars })
        : i18n.t('diagnostics.limit.signal', limits);
    default:
      return i18n.t('diagnostics.limit.range', { ...limits, unit: unit ?? '' });
  }
}

export function getRemediationText(
  check: Pick<DiagnosticCheck, 'name' | 'remediationKey'>,
  role: User['role'],
): string {
  const { name } = check;
  const cause = check.remediationKey ?? 'not_reported';
  if (isInputStuck(cause) || cause === 'input_test_required') {
    // The server gives these causes only to the checks of inputs.
    const prefix = `diagnostics.input.${name as InputName}` as const;
    return i18n.t(isInputStuck(cause) ? `${prefix}.${cause}.remediation` : `${prefix}.unfinished`);
  }
  const isVoltage = name === 'supply_voltage' || name === 'battery_voltage';
  const key =
    isVoltage && (cause === 'below_range' || cause === 'above_range')
      ? (`${name}.${cause}` as const)
      : cause;
  // A self-installer has no wiring to inspect and no parameters to edit.
  const isSelfInstallKey =
    key === 'never_connected' || key === 'connection_lost' || key === 'supply_voltage.below_range';
  return role === 'self_installer' && isSelfInstallKey
    ? i18n.t('diagnostics.selfInstallRemediation')
    : i18n.t(`diagnostics.remediation.${key}`);
}
