import { createSyncFixture } from '@/testing/createSyncFixture';
import { buildErrorResponse, buildPullPage } from '@/testing/fakeServer';

import { createPageReader } from './pageReader';
import { addNote } from '../orders/notes';

const { signal } = new AbortController();

test('requests the next page before it is read', async () => {
  const { server, context } = await createSyncFixture();
  const nextCursor = new Promise((resolve) => {
    server.handlers['/sync/pull'] = ({ since }) => {
      if (since) resolve(since);
      return buildPullPage({ hasMore: !since });
    };
  });

  await createPageReader(context, signal)();

  expect(await nextCursor).toBe('cursor-1');
});

test('rejects the read of a page whose early request failed', async () => {
  const { server, context } = await createSyncFixture();
  server.handlers['/sync/pull'] = ({ since }) =>
    since ? buildErrorResponse(503, 'database_unavailable') : buildPullPage({ hasMore: true });
  const readPage = createPageReader(context, signal);

  await readPage();

  await expect(readPage()).rejects.toMatchObject({ code: 'database_unavailable' });
});

test('takes the next snapshot only after the first page of a new epoch is saved', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await context.sync.syncNow();
  server.handlers['/sync/pull'] = ({ since }) =>
    buildPullPage({ epoch: 'epoch-2', cursor: 'cursor-2', hasMore: since === 'cursor-1' });
  const readPage = createPageReader(context, signal);
  await readPage();

  await addNote(context, { workOrderId, text: 'Fuse 12' });

  expect((await readPage()).snapshot.unacknowledgedSequences).toHaveLength(1);
});
