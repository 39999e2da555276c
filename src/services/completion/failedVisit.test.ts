import { syncState } from '@/database/schema/sync';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCommand,
  insertDevice,
  insertLinkedDevice,
  insertOrder,
  insertRow,
} from '@/testing/insertRecords';

import { recordFailedVisit } from './failedVisit';
import { removeDevice } from '../devices/deviceRemovals';
import { readWorkOrder } from '../orders/orderDetail';

let context, order, device;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context);
  device = await insertLinkedDevice(context, order);
});

async function recordVisit(overrides) {
  const input = { reason: 'no_keys', note: '', keepsDevices: false, position: null, ...overrides };
  await recordFailedVisit(context, { ...input, workOrderId: order.id });
  return readWorkOrder(context, order.id);
}

test('closes the order without the completion rules', async () => {
  expect(await recordVisit()).toMatchObject({
    isReadOnly: true,
    order: { failureReason: 'no_keys' },
  });
});

test('returns a faulty tracker instead of leaving it linked', async () => {
  expect(await recordVisit({ reason: 'faulty_device' })).toMatchObject({
    devices: [],
    removedDevices: [{ removal: { disposition: 'returned_faulty' } }],
  });
});

test('keeps the link of a tracker that stays on the vehicle', async () => {
  expect((await recordVisit({ keepsDevices: true })).devices).toMatchObject([{ unlinkedAt: null }]);
});

test('drops a queued command', async () => {
  await insertCommand(context, device, { status: 'queued' });

  expect((await recordVisit()).commands).toEqual([]);
});

test("corrects a wrong phone clock by the latest pull's offset", async () => {
  await insertRow(context, syncState, { id: 1, cursor: '', epoch: '', clockOffsetMs: -3_600_000 });

  const { completedAt } = (await recordVisit()).order;

  expect(context.clock.now() - new Date(completedAt)).toBe(3_600_000);
});

test('undoes the removal of an old tracker that was put back', async () => {
  const { id: deviceId } = await insertDevice(context, { vehicleId: order.vehicleId });
  await removeDevice(context, { workOrderId: order.id, deviceId, disposition: 'van_stock' });

  const detail = await recordVisit({ keepsDevices: true, hasRefittedDevices: true });

  expect(detail.removedDevices).toEqual([]);
});

test('names no contact', async () => {
  expect((await recordVisit()).order.customerContactName).toBe('');
});
