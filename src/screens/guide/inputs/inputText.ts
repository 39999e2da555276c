import type { Requirement } from '@/database/schema/library';
import type { RequirementError } from '@/domain/requirements';
import { i18n } from '@/i18n';
import { formatUngroupedNumber } from '@/i18n/format';

// A higher limit, such as an odometer's, only catches typing errors and tells the user nothing.
const MAX_HINTED_LIMIT = 10_000;

function formatQuantity(value: number, unit: string | null): string {
  const text = formatUngroupedNumber(value);
  return unit === null ? text : `${text} ${unit}`;
}

function formatRange({ min, max, unit }: Requirement): string {
  if (min !== null && max !== null) {
    return i18n.t('guide.range.between', {
      min: formatUngroupedNumber(min),
      max: formatQuantity(max, unit),
    });
  }
  if (min !== null) return i18n.t('guide.range.atLeast', { min: formatQuantity(min, unit) });
  if (max !== null) return i18n.t('guide.range.atMost', { max: formatQuantity(max, unit) });
  return '';
}

export function formatRangeHint(requirement: Requirement): string {
  const isHinted = requirement.max === null || requirement.max <= MAX_HINTED_LIMIT;
  return isHinted ? formatRange({ ...requirement, unit: null }) : '';
}

export function getRequirementErrorMessage(
  requirement: Requirement,
  code: RequirementError,
): string {
  switch (code) {
    case 'missing':
      return i18n.t(`guide.missing.${requirement.type}`);
    case 'not_a_number':
      return i18n.t('guide.notANumber');
    case 'out_of_range':
      return i18n.t('guide.outOfRange', { range: formatRange(requirement) });
    case 'serial_characters':
    case 'serial_length':
      return i18n.t(`errors.${code}`);
  }
}
