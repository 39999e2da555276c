import { searchLocalDevices } from '@/database/queries/deviceSearch';
import { listPendingItems } from '@/database/queries/syncState';
import { companies, vehicles } from '@/database/schema/fleet';
import { addExtraPhoto, createSyncFixture } from '@/testing/createSyncFixture';
import { buildErrorResponse, buildPullPage, DEFAULT_HANDLERS } from '@/testing/fakeServer';
import {
  insertCompany,
  insertDevice,
  insertLinkedDevice,
  insertVehicle,
} from '@/testing/insertRecords';

import { pullChanges } from './pull';
import { pushQueue } from './push';
import { linkDevice, unlinkDevice } from '../devices/deviceLinks';
import { addNote } from '../orders/notes';

async function createSyncedFixture() {
  const fixture = await createSyncFixture();
  await fixture.context.sync.syncNow();
  return fixture;
}

/** Later pulls get an empty page of the new epoch. */
function pullNewEpoch({ server, context }, ...pages) {
  server.handlers['/sync/pull'] = () => buildPullPage({ epoch: 'epoch-2', ...pages.shift() });
  return pullChanges(context, {
    updateStatus: jest.fn(),
    requestPrefetch: jest.fn(),
    getIsPushRunning: () => false,
    waitForPush: jest.fn(),
  });
}

function listDevices({ context }) {
  return searchLocalDevices(context.database.reader, '');
}

test('uploads a file again if it was sent before the replay of its attachment', async () => {
  const fixture = await createSyncedFixture();
  const { server, context, workOrderId } = fixture;
  await addExtraPhoto(context, workOrderId);
  server.handlers['/media'] = jest
    .fn(DEFAULT_HANDLERS['/media'])
    .mockImplementationOnce(async () => {
      await pullNewEpoch(fixture);
      return buildErrorResponse(404, 'not_found');
    });
  await context.sync.syncNow();

  await context.sync.syncNow();

  expect((await fixture.readOrder()).photos).toMatchObject([{ uploadState: 'uploaded' }]);
});

test('sets no backoff for a push that was sent before the replay started', async () => {
  const fixture = await createSyncedFixture();
  const { server, context, workOrderId } = fixture;
  await addNote(context, { workOrderId, text: 'Fuse 12' });
  server.handlers['/sync/push'] = async () => {
    await pullNewEpoch(fixture);
    return buildErrorResponse(409, 'stale_epoch');
  };

  await pushQueue(context, workOrderId, () => {}).catch(() => {});

  expect(await listPendingItems(context.database.reader)).toMatchObject([{ nextAttemptAt: null }]);
});

test('deletes a device that the server has lost', async () => {
  const fixture = await createSyncedFixture();
  await insertDevice(fixture.context);

  await pullNewEpoch(fixture);

  expect(await listDevices(fixture)).toEqual([]);
});

test('keeps a device that any page of the new epoch has', async () => {
  const fixture = await createSyncedFixture();
  const device = await insertDevice(fixture.context);

  await pullNewEpoch(fixture, { devices: [device], hasMore: true });

  expect(await listDevices(fixture)).toMatchObject([device]);
});

test('keeps the devices while the pull of the new epoch is interrupted', async () => {
  const fixture = await createSyncedFixture();
  const device = await insertDevice(fixture.context);

  await pullNewEpoch(fixture, { hasMore: true }, { epoch: undefined });

  expect(await listDevices(fixture)).toMatchObject([device]);
});

test('keeps a lost device that an order links', async () => {
  const fixture = await createSyncedFixture();
  const { id } = await insertLinkedDevice(fixture.context, fixture.order);

  await pullNewEpoch(fixture);

  expect(await listDevices(fixture)).toMatchObject([{ id }]);
});

test('keeps a lost device that only a replayed item names', async () => {
  const fixture = await createSyncedFixture();
  const { context, workOrderId } = fixture;
  const { id: deviceId } = await insertDevice(context);
  await linkDevice(context, { workOrderId, deviceId });
  await unlinkDevice(context, { workOrderId, deviceId });

  await pullNewEpoch(fixture);

  expect(await listDevices(fixture)).toMatchObject([{ id: deviceId }]);
});

test('keeps only the lost company that an order names', async () => {
  const fixture = await createSyncedFixture();
  await insertCompany(fixture.context);

  await pullNewEpoch(fixture);

  expect(await fixture.context.database.reader.select().from(companies)).toMatchObject([
    { id: fixture.order.companyId },
  ]);
});

test('keeps only the lost vehicle that an order names', async () => {
  const fixture = await createSyncedFixture();
  await insertVehicle(fixture.context, { companyId: fixture.order.companyId, plate: 'XY-987-ZT' });

  await pullNewEpoch(fixture);

  expect(await fixture.context.database.reader.select().from(vehicles)).toMatchObject([
    { id: fixture.order.vehicleId },
  ]);
});
