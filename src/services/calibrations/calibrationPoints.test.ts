import { createTrackerFixture } from '@/testing/createTrackerFixture';
import {
  buildErrorResponse,
  buildOrderAggregate,
  buildPullPage,
  buildPushResult,
} from '@/testing/fakeServer';
import { insertDiagnosticRun, listOutboxItems } from '@/testing/insertRecords';

import {
  deleteCalibrationPoint,
  getCalibrationPoints,
  saveCalibrationPoint,
} from './calibrationPoints';
import { getDeviceDiagnosticsState } from '../completion/evidence';
import { updateSim } from '../devices/sim';

const sensor = 'fuel_level_1';
const FIRST_POINT = { referenceValue: 0, rawValue: 40 };
const SECOND_POINT = { referenceValue: 20, rawValue: 310 };

async function createCalibrationFixture(overrides = {}) {
  const fixture = await createTrackerFixture(overrides);
  const { context, server, link, order, device, readOrder } = fixture;

  async function pullPoints(points) {
    const keys = { id: 'server-id', workOrderId: order.id, deviceId: device.id, sensor };
    const sensorCalibrations = [{ ...keys, points, calibratedAt: order.createdAt }];
    const workOrders = [buildOrderAggregate({ ...order, sensorCalibrations })];
    server.handlers['/sync/pull'] = () => buildPullPage({ workOrders });
    await context.sync.syncNow();
  }

  async function readPoints() {
    const detail = await readOrder();
    return getCalibrationPoints(detail, detail.devices[0].id, sensor);
  }

  const savePoint = (point) => saveCalibrationPoint(context, { ...link, sensor, point });
  return { ...fixture, savePoint, pullPoints, readPoints };
}

test('queues the whole table with each row', async () => {
  const { context, savePoint } = await createCalibrationFixture();
  await savePoint(FIRST_POINT);

  await savePoint(SECOND_POINT);

  const tables = (await listOutboxItems(context)).map(({ payload }) => payload.points);
  expect(tables).toEqual([[FIRST_POINT], [FIRST_POINT, SECOND_POINT]]);
});

test('refuses a row whose raw value does not rise', async () => {
  const { savePoint, readPoints } = await createCalibrationFixture();
  await savePoint(FIRST_POINT);

  const saving = savePoint({ ...SECOND_POINT, rawValue: FIRST_POINT.rawValue });

  await expect(saving).rejects.toMatchObject({ code: 'calibration_raw_order' });
  expect(await readPoints()).toEqual([FIRST_POINT]);
});

test('refuses a row on a completed order', async () => {
  const { savePoint } = await createCalibrationFixture({ order: { progress: 'completed' } });

  await expect(savePoint(FIRST_POINT)).rejects.toMatchObject({ code: 'order_read_only' });
});

test('deletes only the given row', async () => {
  const { context, link, pullPoints, readPoints } = await createCalibrationFixture();
  await pullPoints([FIRST_POINT, SECOND_POINT]);

  await deleteCalibrationPoint(context, { ...link, sensor, point: FIRST_POINT });

  expect(await readPoints()).toEqual([SECOND_POINT]);
});

test('keeps unsent rows when a pull brings the table under another id', async () => {
  const { server, savePoint, pullPoints, readPoints } = await createCalibrationFixture();
  server.handlers['/sync/push'] = () => buildErrorResponse(503, 'database_unavailable');
  await savePoint(FIRST_POINT);

  await pullPoints([SECOND_POINT]);

  expect(await readPoints()).toEqual([FIRST_POINT]);
});

test("takes the server's table once the rows are sent", async () => {
  const { context, savePoint, pullPoints, readPoints } = await createCalibrationFixture();
  await savePoint(FIRST_POINT);
  await context.sync.syncNow();

  await pullPoints([FIRST_POINT, SECOND_POINT]);

  expect(await readPoints()).toEqual([FIRST_POINT, SECOND_POINT]);
});

test('keeps the table when a push remaps the device id', async () => {
  const { context, server, device, savePoint, readOrder } = await createCalibrationFixture();
  await updateSim(context, { imei: device.imei, simPhoneNumber: '+447700900123' });
  await savePoint(FIRST_POINT);
  server.handlers['/sync/push'] = ({ items }) => ({
    results: items
      .map((item) => (item.entity === 'device' ? { ...item, entityId: 'server-id' } : item))
      .map(buildPushResult),
  });

  await context.sync.syncNow();

  expect((await readOrder()).sensorCalibrations).toMatchObject([{ deviceId: 'server-id' }]);
});

test("makes a run stale even if the phone's clock was set back", async () => {
  const { context, device, savePoint, readOrder } = await createCalibrationFixture();
  await savePoint(FIRST_POINT);
  await insertDiagnosticRun(context, device, { calibratedAt: context.clock.now().toISOString() });
  context.clock.setTime('2026-03-01T09:00:00Z');

  await savePoint(SECOND_POINT);

  expect(getDeviceDiagnosticsState(await readOrder(), device, context.clock.now())).toBe('stale');
});
