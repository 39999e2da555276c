import { buildDevice, buildVehicle } from '@/testing/builders';
import { createTestContext } from '@/testing/createTestContext';
import { buildPullPage } from '@/testing/fakeServer';

import { savePulledFleet } from './pullFleet';
import { hasOverlappingPush } from './unsentChanges';
import { searchLocalDevices } from '../queries/deviceSearch';

async function saveRecords(records, unsentItems = []) {
  const { database } = await createTestContext();
  await database.runTransaction((transaction) =>
    savePulledFleet(transaction, buildPullPage(records), unsentItems),
  );
  return database.reader;
}

function buildDeviceItem(entityId, state = 'pending') {
  return { entity: 'device', entityId, payload: {}, state };
}

test.each([
  ['IMEI', '418273'],
  ['serial', '447719'],
  ['plate', 'ab 123'],
])('makes a pulled device searchable by its %s', async (_name, searchText) => {
  const vehicle = buildVehicle({ plate: 'AB-123-CD' });
  const device = buildDevice({ vehicleId: vehicle.id });

  const reader = await saveRecords({ vehicles: [vehicle], devices: [device] });

  expect(await searchLocalDevices(reader, searchText)).toMatchObject([device]);
});

test('ignores a column that only a newer server has', async () => {
  const device = buildDevice();

  const reader = await saveRecords({ devices: [{ warrantyEndsAt: '2030-01-01', ...device }] });

  expect(await searchLocalDevices(reader, '')).toMatchObject([device]);
});

test('skips only the device that has an unsent change', async () => {
  const devices = [buildDevice(), buildDevice()];

  const reader = await saveRecords({ devices }, [buildDeviceItem(devices[0].id)]);

  expect(await searchLocalDevices(reader, '')).toMatchObject([devices[1]]);
});

test.each([
  ['device-1', true],
  ['device-2', false],
])('an acknowledged change to %s overlaps a page with device-1: %s', (deviceId, expected) => {
  const page = buildPullPage({ devices: [buildDevice({ id: 'device-1' })] });

  expect(hasOverlappingPush(page, [buildDeviceItem(deviceId, 'acknowledged')], false)).toBe(
    expected,
  );
});
