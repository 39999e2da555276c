import dayjs from 'dayjs';

import { formatDateTime, formatDay, formatTime } from '@/i18n/format';

/** An order scheduled for a day, with no time, is stored at the start of that day. */
function hasTimeOfDay(scheduledAt: string): boolean {
  return !dayjs(scheduledAt).startOf('day').isSame(scheduledAt);
}

export function formatSchedule(scheduledAt: string | null): string | null {
  if (scheduledAt === null) return null;
  return hasTimeOfDay(scheduledAt) ? formatDateTime(scheduledAt) : formatDay(scheduledAt);
}

export function formatScheduledTime(scheduledAt: string | null): string | null {
  return scheduledAt !== null && hasTimeOfDay(scheduledAt) ? formatTime(scheduledAt) : null;
}
