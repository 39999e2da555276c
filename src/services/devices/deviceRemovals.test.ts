import { findDevice } from '@/database/queries/deviceSearch';
import { syncState } from '@/database/schema/sync';
import { findDependencyId } from '@/database/sync/dependencies';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertDevice,
  insertLinkedDevice,
  insertOrder,
  insertRow,
  listOutboxItems,
} from '@/testing/insertRecords';

import { linkDevice } from './deviceLinks';
import { removeDevice, undoRemoval } from './deviceRemovals';

let context, order, reference;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context);
  const device = await insertDevice(context, { vehicleId: order.vehicleId });
  reference = { workOrderId: order.id, deviceId: device.id };
  await removeDevice(context, { ...reference, disposition: 'van_stock' });
});

async function readVehicleId() {
  return (await findDevice(context.database.reader, reference.deviceId)).vehicleId;
}

test('takes the device off its vehicle', async () => {
  expect(await readVehicleId()).toBeNull();
});

test("dates a removal by the server's clock", async () => {
  context.clock.setTime('2026-03-02T07:00:00Z');
  await insertRow(context, syncState, { id: 1, cursor: '', epoch: '', clockOffsetMs: 7_200_000 });
  const { id: deviceId } = await insertDevice(context, { vehicleId: order.vehicleId });

  await removeDevice(context, { workOrderId: order.id, deviceId, disposition: 'van_stock' });

  expect((await listOutboxItems(context)).at(-1)).toMatchObject({
    payload: { removedAt: '2026-03-02T09:00:00.000Z' },
  });
});

test('an undo restores the vehicle after a change of disposition', async () => {
  await removeDevice(context, { ...reference, disposition: 'not_found' });

  await undoRemoval(context, reference);

  expect(await readVehicleId()).toBe(order.vehicleId);
});

test('an undo keeps a link that another order has made since', async () => {
  const nextOrder = await insertOrder(context);
  await linkDevice(context, { ...reference, workOrderId: nextOrder.id });

  await undoRemoval(context, reference);

  expect(await readVehicleId()).toBe(nextOrder.vehicleId);
});

test("the device's next link is pushed after its removal", async () => {
  await linkDevice(context, { ...reference, workOrderId: (await insertOrder(context)).id });

  const linkItem = (await listOutboxItems(context)).at(-1);

  expect(await findDependencyId(context.database.reader, linkItem)).toBe(order.id);
});

test('the same order cannot link the removed device', async () => {
  await expect(linkDevice(context, reference)).rejects.toMatchObject({ code: 'device_removed' });
});

test('the order cannot remove the device that it has linked', async () => {
  const deviceId = (await insertLinkedDevice(context, order)).id;

  const removal = removeDevice(context, { ...reference, deviceId, disposition: 'van_stock' });

  await expect(removal).rejects.toMatchObject({ code: 'device_linked' });
});
