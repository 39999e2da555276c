import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

import { i18n } from '.';

type DateInput = string | number | Date;

const locale = getLocales()[0].languageTag;
const { uses24hourClock } = getCalendars()[0];

// Constructing an Intl formatter is slow on Hermes, so each is built once.
const timeFormat = new Intl.DateTimeFormat(locale, {
  timeStyle: 'short',
  hourCycle: uses24hourClock ? 'h23' : undefined,
});
const dayFormat = new Intl.DateTimeFormat(locale, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});
const dayWithYearFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });
const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
const sizeFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatTime(date: DateInput): string {
  return timeFormat.format(new Date(date));
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(date: DateInput): string {
  const today = dayjs();
  if (today.isSame(date, 'day')) return i18n.t('common.day.today');
  if (today.add(1, 'day').isSame(date, 'day')) return i18n.t('common.day.tomorrow');
  if (today.subtract(1, 'day').isSame(date, 'day')) return i18n.t('common.day.yesterday');
  return (today.isSame(date, 'year') ? dayFormat : dayWithYearFormat).format(new Date(date));
}

export function formatDateTime(date: DateInput): string {
  return `${formatDay(date)} ${formatTime(date)}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return i18n.t('common.size.gigabytes', { value: sizeFormat.format(sizeBytes / 1e9) });
  }
  if (sizeBytes >= 1e6) {
    return i18n.t('common.size.megabytes', { value: sizeFormat.format(sizeBytes / 1e6) });
  }
  return i18n.t('common.size.kilobytes', { value: sizeFormat.format(Math.ceil(sizeBytes / 1e3)) });
}

/** Joins the parts that are present into one caption, as in "WO-1042 · 08:30". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
