import { listPendingItems } from '@/database/queries/syncState';
import { workOrders } from '@/database/schema/workOrders';
import { addExtraPhoto, buildVehicleInput, createSyncFixture } from '@/testing/createSyncFixture';
import { buildErrorResponse, DEFAULT_HANDLERS, refusePushOf } from '@/testing/fakeServer';
import { insertDevice } from '@/testing/insertRecords';

import { pushQueue } from './push';
import { linkDevice } from '../devices/deviceLinks';
import { correctOrderVehicle } from '../orders/correctVehicle';
import { addNote } from '../orders/notes';

function refuseFirstPush(server, refusePush) {
  server.handlers['/sync/push'] = (request) => {
    server.handlers['/sync/push'] = DEFAULT_HANDLERS['/sync/push'];
    return refusePush(request);
  };
}

function listPushedEntities(server) {
  return server.listPushedItems().map((item) => item.entity);
}

test('sends an order that the server has lost, and then its work', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await addNote(context, { workOrderId, text: 'Fuse 12' });
  refuseFirstPush(server, refusePushOf('orderNote', 404, 'not_found'));

  await context.sync.pushOrder(workOrderId);

  expect(listPushedEntities(server).slice(1)).toEqual([
    'company',
    'vehicle',
    'workOrder',
    'orderNote',
  ]);
});

test('sends a tracker that the server has lost', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  const { id: deviceId } = await insertDevice(context);
  await linkDevice(context, { workOrderId, deviceId, isRelinkConfirmed: true });
  refuseFirstPush(server, refusePushOf('deviceLink', 422, 'unknown_reference'));

  await context.sync.pushOrder(workOrderId);

  expect(listPushedEntities(server).slice(-2)).toEqual(['device', 'deviceLink']);
});

test('sends the lost company of a corrected vehicle', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput('XY-987-ZT') });
  refuseFirstPush(server, refusePushOf('vehicle', 422, 'unknown_reference'));

  await context.sync.pushOrder(workOrderId);

  expect(listPushedEntities(server).slice(1)).toEqual(['company', 'vehicle', 'workOrder']);
});

test('rejects an item that is still refused after its order was sent', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await addNote(context, { workOrderId, text: 'Fuse 12' });
  server.handlers['/sync/push'] = refusePushOf('orderNote', 404, 'not_found');

  await pushQueue(context, workOrderId, () => {});

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { entity: 'orderNote', state: 'rejected' },
  ]);
});

test('keeps the work if the server refuses the order too', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await addNote(context, { workOrderId, text: 'Fuse 12' });
  server.handlers['/sync/push'] = (request) => {
    server.handlers['/sync/push'] = refusePushOf('workOrder', 404, 'not_found');
    return refusePushOf('orderNote', 404, 'not_found')(request);
  };

  await pushQueue(context, workOrderId, () => {});

  expect(await listPendingItems(context.database.reader)).toMatchObject([
    { entity: 'workOrder', state: 'rejected' },
    { entity: 'orderNote', state: 'pending' },
  ]);
});

test('sends no order for a self-installer, who cannot create one', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await addNote(context, { workOrderId, text: 'Fuse 12' });
  server.handlers['/sync/push'] = refusePushOf('orderNote', 404, 'not_found');

  await pushQueue({ ...context, userRole: 'self_installer' }, workOrderId, () => {});

  expect(listPushedEntities(server)).toEqual(['orderNote']);
});

test('leaves no error for a lost order that has left the phone', async () => {
  const { server, context, workOrderId } = await createSyncFixture();
  await addExtraPhoto(context, workOrderId);
  await context.database.runTransaction((transaction) => transaction.delete(workOrders));
  server.handlers['/sync/push'] = refusePushOf('attachment', 404, 'not_found');
  server.handlers['/media'] = () => buildErrorResponse(404, 'not_found');

  await context.sync.syncNow();

  expect(await listPendingItems(context.database.reader)).toEqual([]);
});
