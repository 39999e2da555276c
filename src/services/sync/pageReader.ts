import { pullPage } from '@/api/sync';
import type { PullPage } from '@/api/types';
import { getSyncState } from '@/database/queries/syncState';
import { type OutboxSnapshot, takeOutboxSnapshot } from '@/database/sync/unsentChanges';

import type { SyncContext } from '../context';

export interface ReceivedPage {
  page: PullPage;
  snapshot: OutboxSnapshot;
  receivedAt: Date;
}

/**
 * Returns a function that reads one page after another, from the stored cursor on. The caller must
 * save each page with its cursor before it reads the next, which downloads meanwhile.
 */
export function createPageReader(
  { api, database: { reader }, clock }: SyncContext,
  signal: AbortSignal,
): () => Promise<ReceivedPage> {
  let nextRequest: Promise<ReceivedPage> | null = null;
  let storedEpoch: string | undefined;

  async function requestPage(
    cursor: string | undefined,
    snapshot: OutboxSnapshot,
  ): Promise<ReceivedPage> {
    const page = await pullPage(api, cursor, signal);
    return { page, snapshot, receivedAt: clock.now() };
  }

  async function requestPageAtStoredCursor(): Promise<ReceivedPage> {
    const state = await getSyncState(reader);
    storedEpoch = state?.epoch;
    return requestPage(state?.cursor, await takeOutboxSnapshot(reader));
  }

  return async () => {
    const receivedPage = await (nextRequest ?? requestPageAtStoredCursor());
    const { cursor, epoch, hasMore } = receivedPage.page;
    // Saving the first page of a new epoch requeues items, which the next snapshot must include.
    const startsNewEpoch = storedEpoch !== undefined && storedEpoch !== epoch;
    storedEpoch = epoch;
    nextRequest = null;
    if (hasMore && !startsNewEpoch) {
      nextRequest = requestPage(cursor, await takeOutboxSnapshot(reader));
      // The caller may abort `signal` instead of reading this page.
      nextRequest.catch(() => undefined);
    }
    return receivedPage;
  };
}
