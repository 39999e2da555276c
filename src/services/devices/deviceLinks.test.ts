import { syncState } from '@/database/schema/sync';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCommand,
  insertCompany,
  insertDevice,
  insertLinkedDevice,
  insertOrder,
  insertRow,
  listOutboxItems,
} from '@/testing/insertRecords';

import { linkDevice, unlinkDevice } from './deviceLinks';
import { readWorkOrder } from '../orders/orderDetail';

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  const carrier = await insertCompany(context, { type: 'carrier' });
  order = await insertOrder(context, { carrierId: carrier.id });
});

async function linkAndReadOrder(device, options = {}) {
  await linkDevice(context, { workOrderId: order.id, deviceId: device.id, ...options });
  return readWorkOrder(context, order.id);
}

async function insertDeviceOnOtherVehicle(progress = 'completed') {
  const otherOrder = await insertOrder(context, { progress, vehicle: { plate: 'FT-907-RS' } });
  return insertLinkedDevice(context, otherOrder);
}

test("copies the order's vehicle, company and carrier to the device", async () => {
  const { vehicleId, companyId, carrierId } = order;

  const { devices } = await linkAndReadOrder(await insertDevice(context));

  expect(devices).toMatchObject([{ vehicleId, companyId, carrierId }]);
});

test('links a device once when asked twice', async () => {
  const device = await insertDevice(context);

  await Promise.all([linkAndReadOrder(device), linkAndReadOrder(device)]);

  expect(await listOutboxItems(context)).toMatchObject([{ entity: 'deviceLink' }]);
});

test('refuses an unconfirmed relink', async () => {
  const device = await insertDeviceOnOtherVehicle();

  await expect(linkAndReadOrder(device)).rejects.toMatchObject({ code: 'relink_unconfirmed' });
});

test('records the previous vehicle in a relink note', async () => {
  const device = await insertDeviceOnOtherVehicle();

  const { notes } = await linkAndReadOrder(device, { isRelinkConfirmed: true });

  expect(notes).toMatchObject([{ kind: 'relink', text: expect.stringContaining('FT-907-RS') }]);
});

test.each([
  ['completed', 1],
  ['in_progress', 0],
])('leaves the previous %s order with %d devices after a relink', async (progress, deviceCount) => {
  const device = await insertDeviceOnOtherVehicle(progress);

  await linkAndReadOrder(device, { isRelinkConfirmed: true });

  expect((await readWorkOrder(context, device.workOrderId)).devices).toHaveLength(deviceCount);
});

test('removes an unlinked device with its queued commands', async () => {
  const device = await insertLinkedDevice(context, order);
  await insertCommand(context, device, { status: 'queued' });

  await unlinkDevice(context, { workOrderId: order.id, deviceId: device.id });

  expect(await readWorkOrder(context, order.id)).toMatchObject({ devices: [], commands: [] });
});

describe('for a self-installer', () => {
  beforeEach(() => {
    Object.assign(context.user, { role: 'self_installer', companyId: order.companyId });
  });

  test("links a spare device of the user's company", async () => {
    const device = await insertDevice(context, { companyId: order.companyId });

    expect((await linkAndReadOrder(device)).devices).toHaveLength(1);
  });

  test('refuses a device of another company', async () => {
    const device = await insertDevice(context, { companyId: 'other-company' });

    await expect(linkAndReadOrder(device)).rejects.toMatchObject({ code: 'device_not_available' });
  });

  test('refuses a confirmed relink', async () => {
    const device = await insertDevice(context, { companyId: order.companyId, vehicleId: 'other' });

    await expect(linkAndReadOrder(device, { isRelinkConfirmed: true })).rejects.toMatchObject({
      code: 'device_not_available',
    });
  });
});

test("dates a link by the server's clock", async () => {
  context.clock.setTime('2026-03-02T07:00:00Z');
  await insertRow(context, syncState, { id: 1, cursor: '', epoch: '', clockOffsetMs: 7_200_000 });

  await linkAndReadOrder(await insertDevice(context));

  expect(await listOutboxItems(context)).toMatchObject([
    { payload: { linkedAt: '2026-03-02T09:00:00.000Z' } },
  ]);
});
