import { listLibraryDocuments } from '@/database/queries/referenceData';
import { getSyncSummary } from '@/database/queries/syncState';
import { templates } from '@/database/schema/library';
import { listConflicts, listNotices } from '@/database/sync/conflicts';
import {
  buildCommand,
  buildLibraryDocument,
  buildTemplate,
  buildVehicle,
} from '@/testing/builders';
import { addExtraPhoto, createSyncFixture, enqueueCompletion } from '@/testing/createSyncFixture';
import { buildErrorResponse, buildOrderAggregate, buildPullPage } from '@/testing/fakeServer';
import { insertCommand, insertLinkedDevice, listOutboxItems } from '@/testing/insertRecords';

import { dismissNotice } from './actions';
import { pullChanges } from './pull';
import { addNote, deleteNote } from '../orders/notes';
import { saveStepResult } from '../orders/steps';

function runPull({ context }) {
  const callbacks = { updateStatus: jest.fn(), requestPrefetch: jest.fn() };
  return pullChanges(context, {
    ...callbacks,
    getIsPushRunning: () => false,
    waitForPush: jest.fn(),
  });
}

function pullPage(fixture, overrides) {
  fixture.server.handlers['/sync/pull'] = () => buildPullPage(overrides);
  return runPull(fixture);
}

function pullOrder(fixture, overrides) {
  return pullPage(fixture, {
    workOrders: [buildOrderAggregate({ ...fixture.order, ...overrides })],
  });
}

function buildStepResult({ workOrderId }, values) {
  return { id: 'server-result', workOrderId, stepId: 'power', values, completedAt: null };
}

test('stores JSON, boolean and number columns with their types', async () => {
  const fixture = await createSyncFixture();
  const template = buildTemplate({ name: `Driver's "ID" 🔑`, selfInstallAllowed: true });

  await pullPage(fixture, { templates: [template] });

  expect(await fixture.context.database.reader.select().from(templates)).toContainEqual(template);
});

test('resumes an interrupted first sync from the stored cursor', async () => {
  const fixture = await createSyncFixture();
  const { server, context } = fixture;
  server.handlers['/sync/pull'] = ({ since }) =>
    since ? buildErrorResponse(503, 'database_unavailable') : buildPullPage({ hasMore: true });
  await runPull(fixture);

  await runPull(fixture);

  expect(server.listInputs('/sync/pull')).toEqual([
    {},
    { since: 'cursor-1' },
    { since: 'cursor-1' },
  ]);
  expect((await getSyncSummary(context.database.reader)).lastPulledAt).toBeNull();
});

test('aborts the request for the next page when a page must be repeated', async () => {
  const fixture = await createSyncFixture();
  const { server, context, order } = fixture;
  let nextSignal;
  server.handlers['/sync/pull'] = async ({ since }, request) => {
    if (since) return new Promise(() => (nextSignal = request.signal));
    await saveStepResult(context, buildStepResult(fixture, { voltage: '12.6' }));
    await context.sync.pushOrder(order.id);
    return buildPullPage({ hasMore: true, workOrders: [buildOrderAggregate(order)] });
  };

  await runPull(fixture);

  expect(nextSignal.aborted).toBe(true);
});

test('keeps an unsent step result', async () => {
  const fixture = await createSyncFixture();
  await saveStepResult(fixture.context, buildStepResult(fixture, { voltage: '12.6' }));

  await pullOrder(fixture, { stepResults: [buildStepResult(fixture, { voltage: '1' })] });

  expect((await fixture.readOrder()).stepResults).toMatchObject([{ values: { voltage: '12.6' } }]);
});

test('keeps a step result that was acknowledged after the server read the page', async () => {
  const fixture = await createSyncFixture();
  const { server, context, order } = fixture;
  server.handlers['/sync/pull'] = async () => {
    await saveStepResult(context, buildStepResult(fixture, { voltage: '12.6' }));
    await context.sync.pushOrder(order.id);
    const stepResults = [buildStepResult(fixture, { voltage: '1' })];
    return buildPullPage({ workOrders: [buildOrderAggregate({ ...order, stepResults })] });
  };

  await runPull(fixture);

  expect((await fixture.readOrder()).stepResults).toMatchObject([{ values: { voltage: '12.6' } }]);
});

test("takes the server's merged step result once the local one is acknowledged", async () => {
  const fixture = await createSyncFixture();
  await saveStepResult(fixture.context, buildStepResult(fixture, { voltage: '12.6' }));
  await fixture.context.sync.syncNow();
  const stepResults = [buildStepResult(fixture, { voltage: '12.6', fuse: true })];

  await pullOrder(fixture, { stepResults });

  expect((await fixture.readOrder()).stepResults).toEqual(stepResults);
});

test("keeps an unsent completion and takes an admin's header", async () => {
  const fixture = await createSyncFixture();
  await enqueueCompletion(fixture.context, fixture.workOrderId);

  await pullOrder(fixture, { instructions: 'Use gate 4' });

  expect((await fixture.readOrder()).order).toMatchObject({
    progress: 'completed',
    customerContactName: 'Dana',
    instructions: 'Use gate 4',
  });
});

test('does not restore a note whose deletion is unsent', async () => {
  const fixture = await createSyncFixture();
  const { context, workOrderId, readOrder } = fixture;
  await addNote(context, { workOrderId, text: 'Wrong vehicle' });
  await context.sync.syncNow();
  const { notes } = await readOrder();
  await deleteNote(context, { workOrderId, noteId: notes[0].id });

  await pullOrder(fixture, { notes });

  expect((await readOrder()).notes).toEqual([]);
});

test('does not move a finished command back to sent', async () => {
  const fixture = await createSyncFixture();
  const device = await insertLinkedDevice(fixture.context, fixture.order);
  const command = await insertCommand(fixture.context, device, {
    finishedAt: '2026-03-02T09:00:00Z',
  });

  await pullOrder(fixture, {
    commands: [buildCommand({ ...command, status: 'sent', finishedAt: null })],
  });

  expect((await fixture.readOrder()).commands).toMatchObject([{ status: 'acknowledged' }]);
});

test("an attachment's tombstone deletes its row and file", async () => {
  const fixture = await createSyncFixture();
  const entityId = await addExtraPhoto(fixture.context, fixture.workOrderId);
  await fixture.context.sync.syncNow();

  await pullPage(fixture, { tombstones: [{ entity: 'attachment', entityId }] });

  expect((await fixture.readOrder()).photos).toEqual([]);
  expect(fixture.context.platform.fake.storedFiles.size).toBe(0);
});

test("a manual's tombstone removes it from the library", async () => {
  const fixture = await createSyncFixture();
  const manual = buildLibraryDocument();
  await pullPage(fixture, { libraryDocuments: [manual] });

  await pullPage(fixture, { tombstones: [{ entity: 'libraryDocument', entityId: manual.id }] });

  expect(await listLibraryDocuments(fixture.context.database.reader)).toEqual([]);
});

test('reports a cancellation', async () => {
  const fixture = await createSyncFixture();

  await pullOrder(fixture, { cancelledAt: '2026-03-02T09:00:00Z' });

  expect(await listNotices(fixture.context.database.reader)).toMatchObject([{ kind: 'cancelled' }]);
});

test('reports a new vehicle on a started order', async () => {
  const fixture = await createSyncFixture();
  const { context, order } = fixture;
  await saveStepResult(context, buildStepResult(fixture, { fuse: true }));
  const vehicle = buildVehicle({ plate: 'AA-111-AA' });
  const workOrders = [buildOrderAggregate({ ...order, vehicleId: vehicle.id })];

  await pullPage(fixture, { vehicles: [vehicle], workOrders });

  expect(await listConflicts(context.database.reader, order.id)).toEqual([
    { field: 'vehicleId', oldValue: 'AB-123-CD', newValue: 'AA-111-AA' },
  ]);
});

describe('a reassigned order with unsent work', () => {
  async function createReassignment() {
    const fixture = await createSyncFixture();
    const tombstones = [{ entity: 'workOrder', entityId: fixture.workOrderId }];
    await addExtraPhoto(fixture.context, fixture.workOrderId);
    await pullPage(fixture, { tombstones });
    return fixture;
  }

  test('stays on the phone', async () => {
    const { readOrder } = await createReassignment();

    expect((await readOrder()).photos).toHaveLength(1);
  });

  test('leaves only a notice once the work is sent', async () => {
    const fixture = await createReassignment();
    await fixture.context.sync.syncNow();

    await pullPage(fixture, {});

    expect(await fixture.readOrder()).toBeNull();
    expect(await listNotices(fixture.context.database.reader)).toMatchObject([
      { kind: 'reassigned', orderNumber: 'WO-1042' },
    ]);
  });

  test('is not reported again after the notice is dismissed', async () => {
    const fixture = await createReassignment();
    await dismissNotice(fixture.context, { workOrderId: fixture.workOrderId, kind: 'reassigned' });

    await runPull(fixture);

    expect(await listNotices(fixture.context.database.reader)).toEqual([]);
  });
});

test('a new epoch replays acknowledged items under their original ids', async () => {
  const fixture = await createSyncFixture();
  const { server, context, workOrderId } = fixture;
  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.sync.syncNow();

  await pullPage(fixture, { epoch: 'epoch-2' });
  await context.sync.syncNow();

  const [original, replay] = server.listInputs('/sync/push');
  expect(replay).toEqual({ epoch: 'epoch-2', items: original.items });
});

test.each([
  ['2026-03-31T09:00:00Z', 1],
  ['2026-04-02T09:00:00Z', 0],
])('keeps an acknowledged item for 30 days: at %s, %i remain', async (time, expectedCount) => {
  const fixture = await createSyncFixture();
  const { context, workOrderId } = fixture;
  await addNote(context, { workOrderId, text: 'Fuse replaced' });
  await context.sync.syncNow();
  context.clock.setTime(time);

  await runPull(fixture);

  expect(await listOutboxItems(context)).toHaveLength(expectedCount);
});
