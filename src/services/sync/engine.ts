import { Mutex } from 'async-mutex';

import { listPushQueues, listUploadableItems } from '@/database/sync/queues';
import type { CancelTimer } from '@/domain/clock';
import type { Unsubscribe } from '@/platform';

import { createCommandQueue } from '../commands/commandQueue';
import type { SyncContext } from '../context';
import { createOutboxWorker } from './outboxWorker';
import { prefetchFiles } from './prefetch';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import type { UpdateSyncStatus } from './status';
import { uploadFiles } from './uploads';
import { createSyncWorker } from './worker';

/** Lets a burst of keystrokes coalesce into one outbox item before it is sent. */
const COMMIT_DELAY_MS = 400;

export interface SyncEngine {
  /** Syncs now, and from then on after each commit, reconnect, foreground and timer. */
  start: () => void;
  /** Permanent. Resolves once the engine no longer uses the database. */
  stop: () => Promise<void>;
  /** Attempts everything without waiting for the backoff. Failures go to the outbox and status. */
  syncNow: () => Promise<void>;
  /** Pushes one order without waiting for the backoff or its files. Rejects with `ApiError`. */
  pushOrder: (workOrderId: string) => Promise<void>;
}

interface SyncEngineCallbacks {
  updateStatus: UpdateSyncStatus;
  /** Requests the user's profile. Never rejects. */
  refreshUser: () => Promise<void>;
}

export function createSyncEngine(
  context: SyncContext,
  { updateStatus, refreshUser }: SyncEngineCallbacks,
): SyncEngine {
  const { database, platform, clock } = context;
  const pushMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let cancelCommitTimer: CancelTimer | null = null;
  let activeSyncCount = 0;

  const push = createOutboxWorker(context, listPushQueues, async (queues) => {
    for (const queue of queues) {
      // The failure is stored on the queue's items, and must not delay the other queues.
      await pushExclusively(queue.id).catch(() => undefined);
      void uploads.runTask();
    }
  });
  const uploads = createOutboxWorker(context, listUploadableItems, async (items) => {
    // Renews an expired token first, since a 401 during an upload can look like a network error.
    await refreshUser();
    await uploadFiles(context, items, updateStatus);
    void push.runTask();
  });
  const pull = createSyncWorker(clock, () =>
    pullChanges(context, {
      updateStatus,
      requestPrefetch: () => void prefetch.runTask(),
      getIsPushRunning: () => pushMutex.isLocked(),
      waitForPush: () => pushMutex.waitForUnlock(),
    }),
  );
  const prefetch = createSyncWorker(clock, () => prefetchFiles(context));
  const commands = createCommandQueue(context, pushExclusively);
  const workers = [push, uploads, pull, prefetch, commands];

  function pushExclusively(queueId: string): Promise<void> {
    return pushMutex.runExclusive(() => pushQueue(context, queueId, () => void pull.runTask()));
  }

  async function syncNow(): Promise<void> {
    const options = { skipBackoff: true };
    activeSyncCount += 1;
    updateStatus({ isSyncing: true });
    const commandRun = commands.runTask(options);
    await Promise.all([
      push.runTask(options),
      uploads.runTask(options),
      pull.runTask(),
      refreshUser(),
    ]);
    // Pushed attachments start uploads, uploads release a completion, and that starts a pull.
    for (const worker of [uploads, push, pull]) await worker.waitUntilIdle();
    activeSyncCount -= 1;
    updateStatus({ isSyncing: activeSyncCount > 0 });
    await Promise.all([commandRun, prefetch.runTask()]);
  }

  function handleCommit(): void {
    void commands.runTask();
    cancelCommitTimer ??= clock.startTimer(() => {
      cancelCommitTimer = null;
      void push.runTask();
      void uploads.runTask();
    }, COMMIT_DELAY_MS);
  }

  function start(): void {
    subscriptions = [
      database.addCommitListener(handleCommit),
      platform.network.addListener((isOnline) => {
        updateStatus({ isOnline });
        if (isOnline) void syncNow();
      }),
      platform.lifecycle.addListener((isForeground) => {
        if (isForeground) void syncNow();
      }),
    ];
    void platform.network.getIsOnline().then((isOnline) => updateStatus({ isOnline }));
    void syncNow();
  }

  async function stop(): Promise<void> {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelCommitTimer?.();
    await Promise.all([...workers.map((worker) => worker.stop()), pushMutex.waitForUnlock()]);
  }

  return { start, stop, syncNow, pushOrder: pushExclusively };
}
