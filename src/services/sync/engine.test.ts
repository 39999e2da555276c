import { listPendingItems } from '@/database/queries/syncState';
import { buildAttachment } from '@/testing/builders';
import {
  addExtraPhoto,
  createLocalOrder,
  createSyncFixture,
  enqueueCompletion,
} from '@/testing/createSyncFixture';
import {
  buildErrorResponse,
  buildOrderAggregate,
  buildPullPage,
  DEFAULT_HANDLERS,
} from '@/testing/fakeServer';

import { createSyncEngine } from './engine';
import { addNote } from '../orders/notes';

const SECOND_MS = 1000;
const MINUTE_MS = 60 * SECOND_MS;

function respondUnavailable() {
  return buildErrorResponse(503, 'database_unavailable');
}

function withholdResponse() {
  return new Promise(() => {});
}

async function createFixtureWithNote() {
  const fixture = await createSyncFixture();
  await addNote(fixture.context, { workOrderId: fixture.workOrderId, text: 'Fuse replaced' });
  return fixture;
}

async function runEngine({ sync, clock }, durationMs) {
  sync.start();
  await clock.advanceTime(durationMs);
}

test('a commit starts a push', async () => {
  const { context, workOrderId, readOrder } = await createSyncFixture();
  await runEngine(context, SECOND_MS);

  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.clock.advanceTime(SECOND_MS);

  expect((await readOrder()).syncState).toBe('clean');
});

test('retries after 30 s, 2 min and 10 min, and then every 30 min', async () => {
  const { server, context } = await createFixtureWithNote();
  const attemptTimes = [];
  server.handlers['/sync/push'] = () => {
    attemptTimes.push(context.clock.now().toISOString().slice(11, 19));
    return respondUnavailable();
  };

  await runEngine(context, 75 * MINUTE_MS);

  expect(attemptTimes).toEqual([
    '09:00:00',
    '09:00:30',
    '09:02:30',
    '09:12:30',
    '09:42:30',
    '10:12:30',
  ]);
});

test.each([
  [42, 'open'],
  [43, 'sync_error'],
])('after %i minutes of failures, a new order is %s', async (minuteCount, expectedStatus) => {
  const { server, context, order, readOrder } = await createSyncFixture();
  server.handlers['/sync/push'] = respondUnavailable;
  const workOrderId = await createLocalOrder(context, order.templateId);

  await runEngine(context, minuteCount * MINUTE_MS);

  expect((await readOrder(workOrderId)).status).toBe(expectedStatus);
});

test('the backoff continues from its attempt count after a restart', async () => {
  const { server, context } = await createFixtureWithNote();
  server.handlers['/sync/push'] = respondUnavailable;
  await runEngine(context, MINUTE_MS);
  await context.sync.stop();

  const sync = createSyncEngine(context, { updateStatus: jest.fn(), refreshUser: jest.fn() });
  await runEngine({ ...context, sync }, SECOND_MS);

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { attempts: 3, nextAttemptAt: '2026-03-02T09:11:00.000Z' },
  ]);
});

test('attempts without a network are not counted', async () => {
  const { context } = await createFixtureWithNote();
  context.platform.fake.setOnline(false);

  await runEngine(context, 10 * MINUTE_MS);

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { attempts: 0, lastError: 'unreachable' },
  ]);
});

test('an expired session keeps items pending without counting attempts', async () => {
  const { server, context } = await createFixtureWithNote();
  server.handlers['/sync/push'] = () => buildErrorResponse(401, 'unauthorized');
  server.handlers['/auth/refresh'] = () => buildErrorResponse(401, 'unauthorized');

  await runEngine(context, 10 * MINUTE_MS);

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { state: 'pending', attempts: 0, lastError: 'session_expired' },
  ]);
});

test.each([
  ['a reconnect', (phone) => [false, true].forEach((isOnline) => phone.setOnline(isOnline))],
  ['a return to the foreground', (phone) => phone.setForeground(true)],
])('%s skips the backoff', async (_name, emitEvent) => {
  const { server, context, readOrder } = await createFixtureWithNote();
  server.handlers['/sync/push'] = respondUnavailable;
  await runEngine(context, 5 * MINUTE_MS);
  server.handlers['/sync/push'] = DEFAULT_HANDLERS['/sync/push'];

  emitEvent(context.platform.fake);
  await context.clock.advanceTime(SECOND_MS);

  expect((await readOrder()).syncState).toBe('clean');
});

test('syncs although the system reports no network', async () => {
  const { context, status, readOrder } = await createFixtureWithNote();
  context.platform.network.getIsOnline = async () => false;

  await runEngine(context, SECOND_MS);

  expect((await readOrder()).syncState).toBe('clean');
  expect(status.isOnline).toBe(true);
});

test.each(['/sync/pull', '/media'])('pushes while %s does not respond', async (path) => {
  const { server, context, workOrderId } = await createSyncFixture();
  server.handlers[path] = withholdResponse;
  await addExtraPhoto(context, workOrderId);
  await runEngine(context, SECOND_MS);

  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.clock.advanceTime(SECOND_MS);

  expect(server.listPushedItems().at(-1).entity).toBe('orderNote');
});

test('pulls promptly until the report of a completed order arrives', async () => {
  const { server, context, order, workOrderId, readOrder } = await createSyncFixture();
  await enqueueCompletion(context, workOrderId);
  await runEngine(context, SECOND_MS);
  const attachments = [buildAttachment({ workOrderId, kind: 'report' })];
  const syncedOrder = { ...order, progress: 'completed', syncedAt: order.createdAt, attachments };
  server.handlers['/sync/pull'] = () =>
    buildPullPage({ workOrders: [buildOrderAggregate(syncedOrder)] });

  await context.clock.advanceTime(SECOND_MS);

  expect(await readOrder()).toMatchObject({ status: 'synced', report: { id: attachments[0].id } });
});

test('an idle engine pulls once a minute', async () => {
  const { server, context } = await createSyncFixture();

  await runEngine(context, 10 * MINUTE_MS - SECOND_MS);

  expect(server.listInputs('/sync/pull')).toHaveLength(10);
});

test('a stopped engine sends nothing', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await runEngine(context, SECOND_MS);
  await context.sync.stop();

  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.clock.advanceTime(10 * MINUTE_MS);

  expect(server.listPushedItems()).toEqual([]);
});
