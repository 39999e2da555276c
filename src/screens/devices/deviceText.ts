import dayjs from 'dayjs';

import type { Device } from '@/api/types';
import { i18n } from '@/i18n';
import { formatDateTime, formatTime, joinDetails } from '@/i18n/format';

const IMEI_SUFFIX_LENGTH = 4;

export function getModelName({ model }: Device): string {
  return model || i18n.t('devices.unknownModel');
}

export function getImeiSuffix({ imei }: Device): string {
  return `…${imei.slice(-IMEI_SUFFIX_LENGTH)}`;
}

/** As in "Teltonika FMB130 · …8273". */
export function getDeviceCaption(device: Device): string {
  // The word joiner prevents a line break after the ellipsis.
  return joinDetails(getModelName(device), getImeiSuffix(device).replace('…', '…\u2060'));
}

/** Leaves out the day if it is today. */
export function formatRecentTime(time: string): string {
  return dayjs().isSame(time, 'day') ? formatTime(time) : formatDateTime(time);
}
