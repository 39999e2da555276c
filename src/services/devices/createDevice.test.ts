import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, listOutboxItems } from '@/testing/insertRecords';

import { createDevice } from './createDevice';

const INPUT = { imei: '49 015420 323751 8', serial: 'sn-7701', model: 'Teltonika FMB130' };

test('enqueues a new device with normalised identifiers', async () => {
  const context = await createTestContext();

  await createDevice(context, INPUT);

  expect(await listOutboxItems(context)).toMatchObject([
    { entity: 'device', payload: { imei: '490154203237518', serial: 'SN7701' } },
  ]);
});

test('returns the known device for a known IMEI', async () => {
  const context = await createTestContext();
  const device = await insertDevice(context, { imei: '490154203237518' });

  expect(await createDevice(context, INPUT)).toMatchObject(device);
});

test.each([
  [{ imei: '490154203237510' }, 'imei_check_digit'],
  [{ serial: 'A1' }, 'serial_length'],
])('refuses %j with %s', async (overrides, code) => {
  const context = await createTestContext();

  await expect(createDevice(context, { ...INPUT, ...overrides })).rejects.toMatchObject({ code });
});
