import { getErrorCode } from '@/api/errors';
import type { PullPage } from '@/api/types';
import { applyPullPage, getReportAwaitedSince } from '@/database/sync/pull';

import type { SyncContext } from '../context';
import { createPageReader, type ReceivedPage } from './pageReader';
import type { UpdateSyncStatus } from './status';
import { SYNC_INTERVAL_MS } from './worker';

const PULL_RETRY_DELAY_MS = 30_000;
const PAGE_REPEAT_DELAY_MS = 1_000;
const MIN_REPORT_POLL_DELAY_MS = 200;

interface PullCallbacks {
  updateStatus: UpdateSyncStatus;
  requestPrefetch: () => void;
  getIsPushRunning: () => boolean;
  waitForPush: () => Promise<void>;
}

async function savePage(
  { database, platform }: SyncContext,
  { page, snapshot, receivedAt }: ReceivedPage,
  getIsPushRunning: () => boolean,
): Promise<{ isRepeatRequired: boolean }> {
  const { isRepeatRequired, obsoletePaths } = await database.runTransaction(
    (transaction) =>
      applyPullPage(transaction, page, {
        snapshot,
        isPushRunning: getIsPushRunning(),
        now: receivedAt,
      }),
    { isDurable: !page.hasMore },
  );
  await Promise.all(obsoletePaths.map((path) => platform.files.deleteFile(path)));
  return { isRepeatRequired };
}

function countRecords(page: PullPage): number {
  const { companies, vehicles, devices, templates, libraryDocuments, workOrders } = page;
  const rowCount = (vehicles?.rowCount ?? 0) + (devices?.rowCount ?? 0);
  const lists = [companies, templates, libraryDocuments, workOrders];
  return lists.reduce((total, records) => total + records.length, rowCount);
}

/** The server renders a report moments after the completion, so the first pulls follow quickly. */
async function getNextPullDelayMs({ database, clock }: SyncContext): Promise<number> {
  const awaitedSince = await getReportAwaitedSince(database.reader);
  if (awaitedSince === null) return SYNC_INTERVAL_MS;
  const elapsedMs = Math.abs(clock.now().getTime() - Date.parse(awaitedSince));
  return Math.min(Math.max(elapsedMs / 4, MIN_REPORT_POLL_DELAY_MS), SYNC_INTERVAL_MS);
}

/** Pulls every page, and resolves to the delay before the next pull. */
export async function pullChanges(
  context: SyncContext,
  { updateStatus, requestPrefetch, getIsPushRunning, waitForPush }: PullCallbacks,
): Promise<number> {
  let pulledCount = 0;
  const controller = new AbortController();
  const readPage = createPageReader(context, controller.signal);
  try {
    for (;;) {
      const receivedPage = await readPage();
      const { isRepeatRequired } = await savePage(context, receivedPage, getIsPushRunning);
      const { page } = receivedPage;
      const { hasMore, remainingCount } = page;
      pulledCount += countRecords(page);
      const pullProgress = hasMore ? { pulledCount, remainingCount } : null;
      updateStatus({ isOnline: true, pullErrorCode: null, pullProgress });
      if (page.templates.length > 0 || page.workOrders.length > 0) requestPrefetch();
      if (isRepeatRequired) {
        await waitForPush();
        return PAGE_REPEAT_DELAY_MS;
      }
      if (!hasMore) return await getNextPullDelayMs(context);
    }
  } catch (error) {
    const pullErrorCode = getErrorCode(error);
    updateStatus({ pullErrorCode, pullProgress: null });
    if (pullErrorCode === 'unreachable') updateStatus({ isOnline: false });
    if (pullErrorCode === 'unexpected') throw error;
    return PULL_RETRY_DELAY_MS;
  } finally {
    controller.abort();
  }
}
