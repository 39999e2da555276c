import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';

import { i18n } from '.';

type DateInput = string | number | Date;

interface Formatters {
  time: Intl.DateTimeFormat;
  day: Intl.DateTimeFormat;
  dayWithYear: Intl.DateTimeFormat;
  number: Intl.NumberFormat;
  ungroupedNumber: Intl.NumberFormat;
  size: Intl.NumberFormat;
}

function createFormatters(locale: string): Formatters {
  // With timeStyle, Hermes ignores hourCycle on iOS and formats 00:30 as 24:30 on Android.
  const hourOptions: Intl.DateTimeFormatOptions = getCalendars()[0].uses24hourClock
    ? { hour: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric' };
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  return {
    time: new Intl.DateTimeFormat(locale, { ...hourOptions, minute: '2-digit' }),
    day: new Intl.DateTimeFormat(locale, { ...dayOptions, weekday: 'short' }),
    dayWithYear: new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' }),
    number: new Intl.NumberFormat(locale, { maximumFractionDigits: 2 }),
    ungroupedNumber: new Intl.NumberFormat(locale, {
      maximumFractionDigits: 10,
      useGrouping: false,
    }),
    size: new Intl.NumberFormat(locale, { maximumFractionDigits: 1 }),
  };
}

// Constructing an Intl formatter is slow on Hermes, so they are built only when the locale changes.
let formatters = createFormatters(i18n.language);
i18n.on('languageChanged', (locale) => {
  formatters = createFormatters(locale);
});

export function formatNumber(value: number): string {
  return formatters.number.format(value);
}

/** For a number that a user may copy into an input, where a comma is a decimal separator. */
export function formatUngroupedNumber(value: number): string {
  return formatters.ungroupedNumber.format(value);
}

export function formatTime(date: DateInput): string {
  return formatters.time.format(new Date(date));
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatDay(date: DateInput): string {
  const today = dayjs();
  if (today.isSame(date, 'day')) return i18n.t('common.day.today');
  if (today.add(1, 'day').isSame(date, 'day')) return i18n.t('common.day.tomorrow');
  if (today.subtract(1, 'day').isSame(date, 'day')) return i18n.t('common.day.yesterday');
  return (today.isSame(date, 'year') ? formatters.day : formatters.dayWithYear).format(
    new Date(date),
  );
}

export function formatDateTime(date: DateInput): string {
  return `${formatDay(date)} ${formatTime(date)}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= 1e9) {
    return i18n.t('common.size.gigabytes', { value: formatters.size.format(sizeBytes / 1e9) });
  }
  if (sizeBytes >= 1e6) {
    return i18n.t('common.size.megabytes', { value: formatters.size.format(sizeBytes / 1e6) });
  }
  return i18n.t('common.size.kilobytes', {
    value: formatters.size.format(Math.ceil(sizeBytes / 1e3)),
  });
}

/** Joins the parts that are present into one caption, as in "WO-1042 · 08:30". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
