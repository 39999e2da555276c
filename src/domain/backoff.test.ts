import { getRetryDelayMs, isAttemptDue } from './backoff';

const NOW = new Date('2026-03-02T09:00:00Z');

test.each([
  [0, 30],
  [1, 30],
  [2, 120],
  [3, 600],
  [4, 1800],
  [50, 1800],
])('after %i counted attempts, the delay is %i seconds', (attemptCount, expectedSeconds) => {
  expect(getRetryDelayMs(attemptCount)).toBe(expectedSeconds * 1000);
});

test('an attempt is not due before its time', () => {
  expect(isAttemptDue('2026-03-02T09:30:00Z', NOW)).toBe(false);
});

test('an attempt is due at its time', () => {
  expect(isAttemptDue('2026-03-02T09:00:00Z', NOW)).toBe(true);
});

test('an attempt is due after the clock was set back by hours', () => {
  expect(isAttemptDue('2026-03-02T14:00:00Z', NOW)).toBe(true);
});
