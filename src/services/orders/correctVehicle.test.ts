import { findVehicleByPlate } from '@/database/queries/referenceData';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder, listOutboxItems } from '@/testing/insertRecords';

import { correctOrderVehicle } from './correctVehicle';
import { readWorkOrder } from './orderDetail';

let context;
let order;
beforeEach(async () => {
  context = await createTestContext();
  order = await insertOrder(context, { version: 3 });
});

async function correctVehicle(changes) {
  const vehicle = { plate: 'AB-123-CD', vin: '', make: 'Ford', model: 'Transit', ...changes };
  await correctOrderVehicle(context, { workOrderId: order.id, vehicle });
  return readWorkOrder(context, order.id);
}

test('updates the same vehicle when the plate is unchanged', async () => {
  const { vehicle } = await correctVehicle({ model: 'Ranger' });

  expect(vehicle).toMatchObject({ id: order.vehicleId, model: 'Ranger' });
});

test('leaves the first vehicle unchanged when the plate changes', async () => {
  await correctVehicle({ plate: 'AB-132-CD' });

  const vehicle = await findVehicleByPlate(context.database.reader, 'AB-123-CD', null);
  expect(vehicle.id).toBe(order.vehicleId);
});

test('enqueues the header with the version that it is based on', async () => {
  const { vehicle } = await correctVehicle({ plate: 'AB-132-CD' });

  expect(await listOutboxItems(context)).toMatchObject([
    { entity: 'vehicle', entityId: vehicle.id },
    { entity: 'workOrder', version: 3, payload: { vehicleId: vehicle.id } },
  ]);
});

test('moves linked devices to the corrected vehicle', async () => {
  await insertLinkedDevice(context, order);

  const { vehicle, devices } = await correctVehicle({ plate: 'AB-132-CD' });

  expect(devices).toMatchObject([{ vehicleId: vehicle.id }]);
});
