import { correctOrderVehicle } from '@/services/orders/correctVehicle';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder, listOutboxItems } from '@/testing/insertRecords';

import { acceptServerHeader } from './pushResults';
import { devices } from '../schema/fleet';

test("a refused plate correction returns the tracker to the server's vehicle", async () => {
  const context = await createTestContext();
  const order = await insertOrder(context);
  await insertLinkedDevice(context, order);
  const vehicle = { plate: 'AB-132-CD', vin: '', make: '', model: '' };
  await correctOrderVehicle(context, { workOrderId: order.id, vehicle });
  const item = (await listOutboxItems(context)).find(({ entity }) => entity === 'workOrder');

  await context.database.runTransaction((transaction) =>
    acceptServerHeader(transaction, item, order),
  );

  const rows = await context.database.reader.select().from(devices);
  expect(rows).toMatchObject([{ vehicleId: order.vehicleId }]);
});
