const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

const MAX_RETRY_DELAY_MS = 1_800_000;

/** After this many failed attempts an order shows `sync_error`. Retries continue. */
export const SYNC_ERROR_ATTEMPT_COUNT = 5;

/** `attemptCount` is 0 when every failure so far happened without a network. */
export function getRetryDelayMs(attemptCount: number): number {
  return RETRY_DELAYS_MS[Math.max(attemptCount - 1, 0)] ?? MAX_RETRY_DELAY_MS;
}

export function isAttemptDue(nextAttemptAt: string | null, now: Date): boolean {
  const remainingMs = nextAttemptAt === null ? 0 : Date.parse(nextAttemptAt) - now.getTime();
  // More than the longest delay means that the clock was set back after the failure.
  return remainingMs <= 0 || remainingMs > MAX_RETRY_DELAY_MS;
}
