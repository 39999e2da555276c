import { buildVehicleInput } from '@/testing/createSyncFixture';
import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, insertLinkedDevice, insertOrder } from '@/testing/insertRecords';

import { saveSignature } from './draft';
import { signOffOrder, withdrawSignOff } from './signOff';
import { linkDevice, unlinkDevice } from '../devices/deviceLinks';
import { removeDevice } from '../devices/deviceRemovals';
import { correctOrderVehicle } from '../orders/correctVehicle';
import { readWorkOrder } from '../orders/orderDetail';
import { saveStepResult } from '../orders/steps';

let context, workOrderId;
beforeEach(async () => {
  context = await createTestContext();
  ({ workOrderId } = await insertLinkedDevice(context, await insertOrder(context)));
  await saveSignature(context, { workOrderId, image: context.platform.fake.createSignature() });
  await signOffOrder(context, { workOrderId, position: null, ignitionReading: null });
});

test.each([linkDevice, unlinkDevice, removeDevice, correctOrderVehicle, saveStepResult])(
  'refuses %p after the signing',
  async (applyChange) => {
    const input = {
      workOrderId,
      deviceId: (await insertDevice(context)).id,
      vehicle: buildVehicleInput('ZZ-999'),
      values: { damage: 'Scratch' },
    };

    await expect(applyChange(context, input)).rejects.toMatchObject({ code: 'order_signed' });
  },
);

test('deletes the signature with the sign-off', async () => {
  await withdrawSignOff(context, workOrderId);

  expect(await readWorkOrder(context, workOrderId)).toMatchObject({
    signature: null,
    order: { signOff: null },
  });
});
