import { findDevice } from '@/database/queries/deviceSearch';
import { buildVehicleInput } from '@/testing/createSyncFixture';
import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, insertOrder } from '@/testing/insertRecords';

import { correctOrderVehicle } from './correctVehicle';
import { startIntervention } from './intervention';
import { readWorkOrder } from './orderDetail';
import { unlinkDevice } from '../devices/deviceLinks';

test.each([
  { workOrderType: 'repair', deviceCount: 1, expectedCount: 1 },
  { workOrderType: 'repair', deviceCount: 2, expectedCount: 0 },
  { workOrderType: 'install', deviceCount: 1, expectedCount: 0 },
])(
  'starting a $workOrderType links $expectedCount of $deviceCount fitted trackers',
  async ({ workOrderType, deviceCount, expectedCount }) => {
    const context = await createTestContext();
    const { id, vehicleId } = await insertOrder(context, { template: { workOrderType } });
    for (let index = 0; index < deviceCount; index++) await insertDevice(context, { vehicleId });

    await startIntervention(context, id);

    expect((await readWorkOrder(context, id)).devices).toHaveLength(expectedCount);
  },
);

describe('a started repair', () => {
  let context, workOrderId, device;
  beforeEach(async () => {
    context = await createTestContext();
    const order = await insertOrder(context, { template: { workOrderType: 'repair' } });
    workOrderId = order.id;
    device = await insertDevice(context, { vehicleId: order.vehicleId });
    await startIntervention(context, workOrderId);
  });

  test('cannot take its tracker to another plate', async () => {
    await expect(
      correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput('ZZ-999') }),
    ).rejects.toMatchObject({ code: 'vehicle_in_use' });
  });

  test('leaves an unlinked tracker on its vehicle', async () => {
    await unlinkDevice(context, { workOrderId, deviceId: device.id });

    expect((await findDevice(context.database.reader, device.id)).vehicleId).toBe(device.vehicleId);
  });
});
