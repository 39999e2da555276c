import { searchLocalDevices } from '@/database/queries/deviceSearch';
import { buildCompany, buildDevice, buildVehicle } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder } from '@/testing/insertRecords';

import { cacheServerDevices } from './serverSearch';

const company = buildCompany();
const vehicle = buildVehicle({ companyId: company.id, plate: 'FT-907-RS' });
const device = buildDevice({ companyId: company.id, vehicleId: vehicle.id });

let context;
beforeEach(async () => {
  const body = { devices: [device], vehicles: [vehicle], companies: [company] };
  context = await createTestContext({ fetch: async () => Response.json(body) });
});

async function searchDevices() {
  await cacheServerDevices(context, device.serial);
  return searchLocalDevices(context.database.reader, device.serial);
}

test("makes the server's matches available to the local search", async () => {
  expect(await searchDevices()).toMatchObject([{ plate: 'FT-907-RS', companyName: company.name }]);
});

test('keeps the local link of a device that the server also returns', async () => {
  await insertLinkedDevice(context, await insertOrder(context), { id: device.id });

  expect(await searchDevices()).toMatchObject([{ plate: 'AB-123-CD' }]);
});
