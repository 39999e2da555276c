import { createTrackerFixture } from '@/testing/createTrackerFixture';
import { buildPushResult } from '@/testing/fakeServer';

import { rerunDiagnostics, runDiagnostics } from './runDiagnostics';
import { createDevice } from '../devices/createDevice';
import { linkDevice } from '../devices/deviceLinks';

test('stores the run under the id that the phone sent', async () => {
  const { context, link, server, readOrder } = await createTrackerFixture();

  await runDiagnostics(context, link);

  const [{ id }] = server.listInputs('/diagnostics');
  expect((await readOrder()).diagnosticRuns).toMatchObject([{ id, passed: true }]);
});

test("stores the offset to the server's clock", async () => {
  const { context, link, tracker, readOrder } = await createTrackerFixture();
  tracker.clockOffsetMs = -7_200_000;

  await runDiagnostics(context, link);

  expect((await readOrder()).clockOffsetMs).toBe(-7_200_000);
});

test.each([
  ['03.30.01', '03.30.01'],
  [null, '03.29.00'],
])('with reported firmware %s, the device has %s', async (firmware, expected) => {
  const { context, link, tracker, readOrder } = await createTrackerFixture();
  tracker.state.firmware = firmware;

  await runDiagnostics(context, link);

  expect((await readOrder()).devices).toMatchObject([{ firmware: expected }]);
});

test('pushes a new device first and requests the run for its remapped id', async () => {
  const { context, link, server, readOrder } = await createTrackerFixture();
  const device = await createDevice(context, {
    imei: '490154203237518',
    serial: 'A123',
    model: '',
  });
  await linkDevice(context, { ...link, deviceId: device.id });
  const { deviceLinkId } = (await readOrder()).devices.at(-1);
  const canonicalId = context.platform.createUuid();
  server.handlers['/sync/push'] = ({ items }) => ({
    results: items
      .map((item) => (item.entity === 'device' ? { ...item, entityId: canonicalId } : item))
      .map(buildPushResult),
  });

  await runDiagnostics(context, { ...link, deviceLinkId });

  expect(server.listInputs('/diagnostics')).toMatchObject([{ deviceId: canonicalId }]);
});

test('rejects offline and is not sent later', async () => {
  const { context, link, server } = await createTrackerFixture();
  context.platform.fake.setOnline(false);

  await expect(runDiagnostics(context, link)).rejects.toMatchObject({ code: 'unreachable' });
  context.platform.fake.setOnline(true);
  await context.sync.syncNow();

  expect(server.listInputs('/diagnostics')).toEqual([]);
});

test("a rerun sends the phone's location", async () => {
  const { context, link, server } = await createTrackerFixture();

  await rerunDiagnostics(context, link);

  const phoneLocation = context.platform.fake.position;
  expect(server.listInputs('/diagnostics')).toMatchObject([{ phoneLocation }]);
});
