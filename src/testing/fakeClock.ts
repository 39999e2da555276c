import { setImmediate } from 'node:timers/promises';

import type { Clock } from '@/domain/clock';

export interface FakeClock extends Clock {
  /** Changes the displayed time only, as a user who sets the phone's clock does. */
  setTime: (time: Date | string) => void;
  /** Runs the timers that fall due, in order, and lets the promises of each one settle. */
  advanceTime: (durationMs: number) => Promise<void>;
}

export function createFakeClock(startTime = '2026-03-02T09:00:00.000Z'): FakeClock {
  const timers = new Set<{ dueMs: number; callback: () => unknown }>();
  let originMs = Date.parse(startTime);
  let elapsedMs = 0;

  async function advanceTime(durationMs: number) {
    const endMs = elapsedMs + durationMs;
    for (;;) {
      await setImmediate();
      const [timer] = [...timers].sort((first, second) => first.dueMs - second.dueMs);
      if (!timer || timer.dueMs > endMs) break;
      timers.delete(timer);
      elapsedMs = timer.dueMs;
      await timer.callback();
    }
    elapsedMs = endMs;
  }

  return {
    now: () => new Date(originMs + elapsedMs),
    startTimer: (callback, delayMs) => {
      const timer = { dueMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    setTime: (time) => {
      originMs = new Date(time).getTime() - elapsedMs;
    },
    advanceTime,
  };
}
