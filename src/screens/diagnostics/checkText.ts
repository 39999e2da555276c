import type { DiagnosticCheck, User } from '@/api/types';
import { i18n } from '@/i18n';
import { formatNumber } from '@/i18n/format';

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

export function getValueText({ name, numericValue, unit, signalBars }: DiagnosticCheck): string {
  if (numericValue === null) return i18n.t('diagnostics.value.missing');
  const value = formatNumber(numericValue);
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

export function getHdopText({ hdop, numericValue }: DiagnosticCheck): string | null {
  if (!hdop || numericValue === null) return null;
  if (hdop.value === null) return i18n.t('diagnostics.value.hdopMissing');
  return i18n.t('diagnostics.value.hdop', { value: formatNumber(hdop.value) });
}

export function getLimitText(check: DiagnosticCheck): string {
  const { name, unit, hdop, signalBars } = check;
  const upperLimit = hdop?.max ?? check.max ?? Infinity;
  const limits = { min: formatNumber(check.min), max: formatNumber(upperLimit) };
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

export function getRemediationText(check: DiagnosticCheck, role: User['role']): string {
  const { name } = check;
  const cause = check.remediationKey ?? 'not_reported';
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
