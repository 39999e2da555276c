import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, insertOrder } from '@/testing/insertRecords';

import { startIntervention } from './intervention';
import { readWorkOrder } from './orderDetail';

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
