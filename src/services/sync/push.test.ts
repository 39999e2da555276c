import { getSyncSummary, listPendingItems } from '@/database/queries/syncState';
import { devices } from '@/database/schema/fleet';
import { listConflicts } from '@/database/sync/conflicts';
import {
  buildVehicleInput,
  createLocalOrder,
  createSyncFixture,
} from '@/testing/createSyncFixture';
import {
  buildErrorResponse,
  buildPushResult,
  DEFAULT_HANDLERS,
  refusePushOf,
} from '@/testing/fakeServer';
import { insertDevice, insertOrder } from '@/testing/insertRecords';

import { dismissConflicts, retrySync } from './actions';
import { createDevice } from '../devices/createDevice';
import { linkDevice } from '../devices/deviceLinks';
import { correctOrderVehicle } from '../orders/correctVehicle';
import { addNote } from '../orders/notes';

const NEW_DEVICE = { imei: '490154203237518', serial: 'SN1234', model: 'Teltonika FMB130' };

function remapPushOf(entity, serverId) {
  return ({ items }) => ({
    results: items.map((item) =>
      buildPushResult(item.entity === entity ? { ...item, entityId: serverId } : item),
    ),
  });
}

test('pushes a new company and vehicle before their order', async () => {
  const { server, context, order } = await createSyncFixture();
  const workOrderId = await createLocalOrder(context, order.templateId);

  await context.sync.pushOrder(workOrderId);

  expect(server.listPushedItems().map((item) => item.entity)).toEqual([
    'company',
    'vehicle',
    'workOrder',
  ]);
});

test("pushes one device's links in the order in which they were made", async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  const otherOrder = await insertOrder(context);
  const deviceId = (await insertDevice(context)).id;
  await addNote(context, { workOrderId, text: 'Makes this queue the older one' });
  await linkDevice(context, { workOrderId: otherOrder.id, deviceId });
  await linkDevice(context, { workOrderId, deviceId, isRelinkConfirmed: true });
  await linkDevice(context, { workOrderId: otherOrder.id, deviceId, isRelinkConfirmed: true });

  await context.sync.syncNow();

  const links = server.listPushedItems().filter((item) => item.entity === 'deviceLink');
  expect(links.map((link) => link.payload.workOrderId)).toEqual([
    otherOrder.id,
    workOrderId,
    otherOrder.id,
  ]);
});

test('resends an item under the same id after a lost response', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  server.handlers['/sync/push'] = () => Promise.reject(new TypeError('Response lost'));
  await addNote(context, { workOrderId, text: 'Fuse replaced' });

  await context.sync.syncNow();
  await context.sync.syncNow();

  const [firstItem, ...laterItems] = server.listPushedItems();
  expect(laterItems).toEqual([firstItem]);
});

test('keeps an item that a 200 response does not name', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  server.handlers['/sync/push'] = () => ({ results: [] });
  await addNote(context, { workOrderId, text: 'Fuse replaced' });

  await context.sync.syncNow();

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { entity: 'orderNote', plate: 'AB-123-CD', lastError: 'unreachable', attachment: null },
  ]);
});

test('a failing order delays only itself', async () => {
  const { server, context, workOrderId, readOrder } = await createSyncFixture();
  const otherOrder = await insertOrder(context);
  server.handlers['/sync/push'] = (input) =>
    input.items[0].payload.workOrderId === workOrderId
      ? buildErrorResponse(503, 'database_unavailable')
      : DEFAULT_HANDLERS['/sync/push'](input);
  await addNote(context, { workOrderId, text: 'Fails' });
  await addNote(context, { workOrderId: otherOrder.id, text: 'Succeeds' });

  await context.sync.syncNow();

  expect((await readOrder()).syncState).toBe('pending');
  expect((await readOrder(otherOrder.id)).syncState).toBe('clean');
});

describe('a rejected item', () => {
  async function createRejection() {
    const fixture = await createSyncFixture();
    const { server, context, workOrderId } = fixture;
    server.handlers['/sync/push'] = refusePushOf('deviceLink', 403, 'forbidden');
    await addNote(context, { workOrderId, text: 'Before the link' });
    await linkDevice(context, { workOrderId, deviceId: (await insertDevice(context)).id });
    await addNote(context, { workOrderId, text: 'After the link' });
    await context.sync.syncNow();
    return fixture;
  }

  test('keeps its reason and holds back only the items after it', async () => {
    const { context } = await createRejection();

    expect(await listPendingItems(context.database.reader)).toMatchObject([
      { entity: 'deviceLink', state: 'rejected', lastError: 'forbidden' },
      { entity: 'orderNote', state: 'pending' },
    ]);
  });

  test('counts as one order with an error', async () => {
    const { context } = await createRejection();

    expect(await getSyncSummary(context.database.reader)).toMatchObject({
      pendingOrderCount: 1,
      errorOrderCount: 1,
      pendingItemCount: 2,
    });
  });

  test('is sent again by Retry', async () => {
    const { server, context, workOrderId, readOrder } = await createRejection();
    server.handlers['/sync/push'] = DEFAULT_HANDLERS['/sync/push'];

    await retrySync(context, workOrderId);

    expect((await readOrder()).syncState).toBe('clean');
  });
});

test('rebases a header edit on the version that the previous edit produced', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput('AA-111-AA') });
  await correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput('BB-222-BB') });

  await context.sync.syncNow();

  const headers = server.listPushedItems().filter((item) => item.entity === 'workOrder');
  expect(headers.map((item) => item.version)).toEqual([1, 2]);
});

describe('a version conflict', () => {
  async function createConflict() {
    const fixture = await createSyncFixture();
    const { server, context, order, workOrderId } = fixture;
    const header = { ...order, version: 2, instructions: 'Use gate 4' };
    server.handlers['/sync/push'] = refusePushOf('workOrder', 409, 'version_conflict', { header });
    await correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput('AA-111-AA') });
    await addNote(context, { workOrderId, text: 'Fuse replaced' });
    await context.sync.syncNow();
    return { ...fixture, header };
  }

  test("takes the server's header", async () => {
    const { header, readOrder } = await createConflict();

    expect((await readOrder()).order).toMatchObject(header);
  });

  test('still sends the other items', async () => {
    const { server } = await createConflict();

    expect(server.listPushedItems().at(-1).entity).toBe('orderNote');
  });

  test('lists each overwritten field with its old and new value', async () => {
    const { context, workOrderId } = await createConflict();

    expect(await listConflicts(context.database.reader, workOrderId)).toEqual([
      { field: 'instructions', oldValue: null, newValue: 'Use gate 4' },
      { field: 'vehicleId', oldValue: 'AA-111-AA', newValue: 'AB-123-CD' },
    ]);
  });

  test('can be dismissed', async () => {
    const { context, workOrderId } = await createConflict();

    await dismissConflicts(context, workOrderId);

    expect(await listConflicts(context.database.reader, workOrderId)).toEqual([]);
  });
});

test("moves an order and its queued header to the server's vehicle id", async () => {
  const { server, context, order, readOrder } = await createSyncFixture();
  server.handlers['/sync/push'] = remapPushOf('vehicle', 'server-vehicle');
  const workOrderId = await createLocalOrder(context, order.templateId);

  await context.sync.syncNow();

  expect(server.listPushedItems().at(-1).payload.vehicleId).toBe('server-vehicle');
  expect((await readOrder(workOrderId)).vehicle.id).toBe('server-vehicle');
});

test("merges a new device into the server's row that was already pulled", async () => {
  const { server, context, workOrderId, readOrder } = await createSyncFixture();
  server.handlers['/sync/push'] = remapPushOf('device', 'server-device');
  const deviceId = (await createDevice(context, NEW_DEVICE)).id;
  await linkDevice(context, { workOrderId, deviceId });
  await insertDevice(context, { ...NEW_DEVICE, id: 'server-device' });

  await context.sync.syncNow();

  expect(await context.database.reader.$count(devices)).toBe(1);
  expect((await readOrder()).devices).toMatchObject([{ id: 'server-device' }]);
});
