import { setTimeout } from 'node:timers/promises';

import { listPendingItems } from '@/database/queries/syncState';
import { listNotices } from '@/database/sync/conflicts';
import { addExtraPhoto, createSyncFixture, enqueueCompletion } from '@/testing/createSyncFixture';
import { buildErrorResponse, DEFAULT_HANDLERS, refusePushOf } from '@/testing/fakeServer';

async function createCompletedOrder() {
  const fixture = await createSyncFixture();
  const attachmentId = await addExtraPhoto(fixture.context, fixture.workOrderId);
  await enqueueCompletion(fixture.context, fixture.workOrderId);
  return { ...fixture, attachmentId };
}

function listCompletions(server) {
  return server.listPushedItems().filter((item) => item.entity === 'completion');
}

test('stores the remote key of an uploaded file', async () => {
  const { context, attachmentId, readOrder } = await createCompletedOrder();

  await context.sync.syncNow();

  expect((await readOrder()).photos).toMatchObject([
    { uploadState: 'uploaded', remoteKey: `key-${attachmentId}` },
  ]);
});

test('uploads three files at a time', async () => {
  const { server, status, context, workOrderId } = await createSyncFixture();
  const activeCounts = [];
  server.handlers['/media'] = async (input) => {
    await setTimeout(1);
    activeCounts.push(Object.keys(status.uploadProgress).length);
    return DEFAULT_HANDLERS['/media'](input);
  };
  for (let index = 0; index < 7; index++) await addExtraPhoto(context, workOrderId);

  await context.sync.syncNow();

  expect(Math.max(...activeCounts)).toBe(3);
});

test('does not upload a file before its attachment is acknowledged', async () => {
  const { server, context } = await createCompletedOrder();
  server.handlers['/sync/push'] = () => buildErrorResponse(503, 'database_unavailable');

  await context.sync.syncNow();

  expect(server.listInputs('/media')).toEqual([]);
});

test('holds the completion back while a file is pending', async () => {
  const { server, context } = await createCompletedOrder();
  server.handlers['/media'] = () => buildErrorResponse(503, 'database_unavailable');

  await context.sync.syncNow();

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { entity: 'file', state: 'pending', attempts: 1 },
    { entity: 'completion', attempts: 0 },
  ]);
});

test.each([
  [413, 'file_too_large'],
  [415, 'unsupported_file_type'],
])('marks a file failed after status %i', async (status, code) => {
  const { server, context, readOrder } = await createCompletedOrder();
  server.handlers['/media'] = () => buildErrorResponse(status, code);

  await context.sync.syncNow();

  expect(await readOrder()).toMatchObject({
    status: 'sync_error',
    photos: [{ uploadState: 'failed' }],
  });
});

test('reports a file that is missing from the phone', async () => {
  const { context, attachmentId } = await createCompletedOrder();
  context.platform.fake.storedFiles.clear();

  await context.sync.syncNow();

  const [item] = await listPendingItems(context.database.reader);
  expect(item).toMatchObject({
    state: 'rejected',
    lastError: 'file_missing',
    attachment: { id: attachmentId },
  });
});

test('the completion names the replacement of a refused file', async () => {
  const { server, context, workOrderId, attachmentId } = await createCompletedOrder();
  server.handlers['/media'] = jest
    .fn(DEFAULT_HANDLERS['/media'])
    .mockReturnValueOnce(buildErrorResponse(413, 'file_too_large'));
  await context.sync.syncNow();
  const replacementId = await addExtraPhoto(context, workOrderId, attachmentId);

  await context.sync.syncNow();

  expect(listCompletions(server)).toMatchObject([{ payload: { attachmentIds: [replacementId] } }]);
});

test('uploads a file again when the server reports it missing', async () => {
  const { server, context, attachmentId } = await createCompletedOrder();
  const fields = { missingAttachmentIds: [attachmentId] };
  server.handlers['/sync/push'] = refusePushOf('completion', 409, 'files_missing', fields);
  await context.sync.syncNow();
  server.handlers['/sync/push'] = DEFAULT_HANDLERS['/sync/push'];

  await context.sync.syncNow();

  expect(server.listInputs('/media')).toHaveLength(2);
});

test('reopens an order whose completion is refused', async () => {
  const { server, context, readOrder } = await createCompletedOrder();
  server.handlers['/sync/push'] = refusePushOf('completion', 422, 'completion_refused');

  await context.sync.syncNow();

  expect(await readOrder()).toMatchObject({ status: 'in_progress', syncState: 'clean' });
  expect(await listNotices(context.database.reader)).toMatchObject([{ kind: 'reopened' }]);
});
