import { getSyncState } from '@/database/queries/syncState';
import { buildCommand, buildDiagnosticRun } from '@/testing/builders';
import { addExtraPhoto, createSyncFixture, enqueueCompletion } from '@/testing/createSyncFixture';
import { buildOrderAggregate, buildPullPage } from '@/testing/fakeServer';
import { insertAttachment } from '@/testing/insertRecords';

import { addNote } from '../orders/notes';

function servePage({ server, order }, orderOverrides = {}, pageOverrides = {}) {
  const workOrders = [buildOrderAggregate({ ...order, ...orderOverrides })];
  server.handlers['/sync/pull'] = () => buildPullPage({ workOrders, ...pageOverrides });
}

describe('the cursor of a page that holds an order with a local change', () => {
  async function createChangedOrder() {
    const fixture = await createSyncFixture();
    const { context, workOrderId } = fixture;
    await context.sync.syncNow();
    await addNote(context, { workOrderId, text: 'Fuse replaced' });
    servePage(fixture, {}, { cursor: 'cursor-2' });
    const readCursor = async () => (await getSyncState(context.database.reader)).cursor;
    return { ...fixture, readCursor };
  }

  function delayPullUntilPushEnds({ server, context, workOrderId }) {
    const readPage = server.handlers['/sync/pull'];
    server.handlers['/sync/pull'] = () =>
      context.sync.pushOrder(workOrderId).then(readPage, readPage);
  }

  test('is stored only after a second request if the push overlapped the first', async () => {
    const fixture = await createChangedOrder();
    delayPullUntilPushEnds(fixture);

    await fixture.context.sync.syncNow();
    await fixture.context.clock.advanceTime(1_000);

    const cursors = fixture.server.listInputs('/sync/pull').map(({ since }) => since);
    expect(cursors).toEqual([undefined, 'cursor-1', 'cursor-1']);
    expect(await fixture.readCursor()).toBe('cursor-2');
  });

  test('is not stored while the push awaits its response', async () => {
    const { server, context, readCursor } = await createChangedOrder();
    server.handlers['/sync/push'] = () => new Promise(() => {});

    void context.sync.syncNow();
    await context.clock.advanceTime(5_000);

    expect(await readCursor()).toBe('cursor-1');
  });

  test('is stored if the push failed, because its retry resends the order', async () => {
    const fixture = await createChangedOrder();
    fixture.server.handlers['/sync/push'] = () => new Response(null, { status: 502 });
    delayPullUntilPushEnds(fixture);

    await fixture.context.sync.syncNow();

    expect(await fixture.readCursor()).toBe('cursor-2');
  });
});

test('a pulled remoteKey acknowledges an upload whose response was lost', async () => {
  const fixture = await createSyncFixture();
  const { server, context, workOrderId, readOrder } = fixture;
  server.handlers['/media'] = () => new Response(null, { status: 502 });
  await addExtraPhoto(context, workOrderId);
  await context.sync.syncNow();
  servePage(fixture, { attachments: [{ ...(await readOrder()).photos[0], remoteKey: 'key' }] });

  await context.sync.syncNow();

  expect(await readOrder()).toMatchObject({ syncState: 'clean', photos: [{ remoteKey: 'key' }] });
});

test.each([
  ['diagnosticRuns', buildDiagnosticRun],
  ['commands', buildCommand],
])("a pulled row of %s gets the offset to the server's clock", async (listName, buildRow) => {
  const fixture = await createSyncFixture();
  const { context, workOrderId, readOrder } = fixture;
  const row = buildRow({ workOrderId, deviceId: 'device-1', deviceLinkId: 'link-1' });
  servePage(fixture, { [listName]: [row] }, { serverTime: '2026-03-02T12:00:00Z' });

  await context.sync.syncNow();

  expect((await readOrder())[listName]).toMatchObject([{ clockOffsetMs: 3 * 3_600_000 }]);
});

test('a completion still names an attachment that another phone deleted', async () => {
  const fixture = await createSyncFixture();
  const { server, context, workOrderId } = fixture;
  const entityId = await addExtraPhoto(context, workOrderId);
  servePage(fixture, {}, { tombstones: [{ entity: 'attachment', entityId }] });
  await context.sync.syncNow();
  await enqueueCompletion(context, workOrderId, [entityId]);

  await context.sync.pushOrder(workOrderId);

  expect(server.listPushedItems().at(-1).payload.attachmentIds).toEqual([entityId]);
});

test('a completion lists the files that only another phone can upload', async () => {
  const { server, context, order } = await createSyncFixture();
  const { id } = await insertAttachment(context, order, { remoteKey: null, localUri: null });
  await addExtraPhoto(context, order.id);
  await enqueueCompletion(context, order.id);

  await context.sync.syncNow();

  expect(server.listPushedItems().at(-1).payload.nonLocalAttachmentIds).toEqual([id]);
});

test('a completion does not wait for a file that this phone only downloaded', async () => {
  const { server, context, order } = await createSyncFixture();
  const { id } = await insertAttachment(context, order, { remoteKey: 'a.pdf', localUri: 'a.pdf' });
  await enqueueCompletion(context, order.id);

  await context.sync.syncNow();

  expect(server.listPushedItems().at(-1).payload.nonLocalAttachmentIds).toEqual([id]);
});

test('a new epoch removes a report that the restored server lacks', async () => {
  const fixture = await createSyncFixture();
  const { context, order, readOrder } = fixture;
  await context.sync.syncNow();
  await insertAttachment(context, order, { kind: 'report' });
  servePage(fixture, {}, { epoch: 'epoch-2' });

  await context.sync.syncNow();

  expect((await readOrder()).report).toBeNull();
});
