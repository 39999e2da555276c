import { createTestContext } from '@/testing/createTestContext';
import { insertDevice, listOutboxItems } from '@/testing/insertRecords';

import { createDevice } from './createDevice';
import { updateSim } from './sim';

const ICCID = '8944100030123456789';

test.each([
  ['updateSim', updateSim],
  ['createDevice', createDevice],
])('%s queues the new number of a known device with its stored ICCID', async (_name, service) => {
  const context = await createTestContext();
  const device = await insertDevice(context, { iccid: ICCID });

  await service(context, { ...device, simPhoneNumber: '+44 7700 900123', iccid: '' });

  expect(await listOutboxItems(context)).toMatchObject([
    { entityId: device.id, payload: { simPhoneNumber: '+447700900123', iccid: ICCID } },
  ]);
});

test('queues nothing for unchanged values', async () => {
  const context = await createTestContext();
  const { imei } = await insertDevice(context, { iccid: ICCID });

  await updateSim(context, { imei, iccid: ICCID });

  expect(await listOutboxItems(context)).toEqual([]);
});

test.each([
  ['technician', '8944', 'sim_iccid'],
  ['self_installer', ICCID, 'technician_only'],
])('refuses role %s with ICCID %s', async (role, iccid, code) => {
  const context = await createTestContext({ user: { role } });
  const { imei } = await insertDevice(context);

  await expect(updateSim(context, { imei, iccid })).rejects.toMatchObject({ code });
});
