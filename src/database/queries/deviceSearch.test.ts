import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, insertVehicle } from '@/testing/insertRecords';

import { MAX_DEVICE_RESULT_COUNT, searchLocalDevices } from './deviceSearch';

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function searchDevices(searchText) {
  return searchLocalDevices(context.database.reader, searchText);
}

test.each(['323751 8', 'sn-77', 'ft 907'])('finds a device by "%s"', async (searchText) => {
  const vehicle = await insertVehicle(context, { plate: 'FT-907-RS' });
  await insertDevice(context);
  await insertDevice(context, { imei: '490154203237518', serial: 'SN7701', vehicleId: vehicle.id });

  expect(await searchDevices(searchText)).toMatchObject([{ serial: 'SN7701', plate: 'FT-907-RS' }]);
});

test('does not match text that spans the IMEI and the serial', async () => {
  await insertDevice(context, { imei: '490154203237518', serial: 'SN7701' });

  expect(await searchDevices('518 SN')).toEqual([]);
});

test('puts an exact serial before more partial matches than the limit', async () => {
  for (let index = 0; index < MAX_DEVICE_RESULT_COUNT; index++) await insertDevice(context);
  await insertDevice(context, { imei: '490154203237518', serial: '3520' });

  const [firstDevice] = await searchDevices('3520');

  expect(firstDevice.serial).toBe('3520');
});

test('lists devices for empty text', async () => {
  await insertDevice(context);

  expect(await searchDevices(' ')).toHaveLength(1);
});
