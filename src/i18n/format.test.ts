import { getCalendars } from 'expo-localization';

import { i18n } from '.';
import {
  formatDay,
  formatFileSize,
  formatNumber,
  formatTime,
  formatUngroupedNumber,
} from './format';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));
jest.useFakeTimers({ now: new Date(2026, 2, 10, 12) });

test.each([
  { locale: 'en-US', date: new Date(2026, 1, 3), expected: 'Tue, Feb 3' },
  { locale: 'en-GB', date: new Date(2025, 1, 3), expected: '3 Feb 2025' },
  { locale: 'fr-FR', date: new Date(2026, 1, 3), expected: 'mar. 3 févr.' },
  { locale: 'fr-FR', date: new Date(2026, 2, 11), expected: 'Demain' },
])('formats a day in $locale as "$expected"', async ({ locale, date, expected }) => {
  await i18n.changeLanguage(locale);

  expect(formatDay(date)).toBe(expected);
});

test('uses the clock of the locale by default', async () => {
  await i18n.changeLanguage('en-US');

  expect(formatTime(new Date(2026, 2, 10, 0, 30))).toMatch(/^12:30\sAM$/);
});

test('uses the 24-hour clock when the phone does', async () => {
  getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);
  await i18n.changeLanguage('en-US');

  expect(formatTime(new Date(2026, 2, 10, 0, 30))).toBe('00:30');
});

test.each([
  { format: formatNumber, value: 12_345.6, expected: '12\u202F345,6' },
  { format: formatUngroupedNumber, value: 12_345.625, expected: '12345,625' },
  { format: formatFileSize, value: 1_500_000, expected: '1,5\u00A0Mo' },
])('formats $value in French as "$expected"', async ({ format, value, expected }) => {
  await i18n.changeLanguage('fr-FR');

  expect(format(value)).toBe(expected);
});
