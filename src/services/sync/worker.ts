import { Mutex } from 'async-mutex';

import type { CancelTimer, Clock } from '@/domain/clock';

export const SYNC_INTERVAL_MS = 60_000;
const UNEXPECTED_ERROR_DELAY_MS = 30_000;

export interface RunOptions {
  skipBackoff: boolean;
}

/** Reads its work from the database. Resolves to the delay before its next run, if it needs one. */
type SyncTask = (options: RunOptions) => Promise<number | null>;

export interface SyncWorker {
  /** Resolves after a run that began after this call. Waiting calls share one run. Never rejects. */
  runTask: (options?: RunOptions) => Promise<void>;
  /** Permanent. Resolves when the current run has ended. */
  stop: () => Promise<void>;
}

export interface SingleTaskWorker extends SyncWorker {
  waitUntilIdle: () => Promise<void>;
}

export function createSyncWorker(clock: Clock, task: SyncTask): SingleTaskWorker {
  const mutex = new Mutex();
  let waitingRun: Promise<void> | null = null;
  let skipBackoff = false;
  let isStopped = false;
  let cancelTimer: CancelTimer | undefined;

  async function executeRun(): Promise<void> {
    const options = { skipBackoff };
    waitingRun = null;
    skipBackoff = false;
    if (isStopped) return;

    cancelTimer?.();
    const delayMs = await task(options).catch((error) => {
      console.error('A sync task failed unexpectedly', error);
      return UNEXPECTED_ERROR_DELAY_MS;
    });
    if (delayMs !== null && !isStopped) {
      cancelTimer = clock.startTimer(() => void runTask(), delayMs);
    }
  }

  function runTask(options?: RunOptions): Promise<void> {
    if (options?.skipBackoff) skipBackoff = true;
    waitingRun ??= mutex.runExclusive(executeRun);
    return waitingRun;
  }

  function stop(): Promise<void> {
    isStopped = true;
    cancelTimer?.();
    return mutex.waitForUnlock();
  }

  return { runTask, waitUntilIdle: () => mutex.waitForUnlock(), stop };
}
