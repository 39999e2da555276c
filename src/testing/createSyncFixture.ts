import { addPhoto } from '@/services/attachments/photos';
import { createOrder } from '@/services/orders/createOrder';
import { editOrder, enqueueOrderItem, updateOrderRow } from '@/services/orders/orderChange';
import { readWorkOrder } from '@/services/orders/orderDetail';
import { INITIAL_SYNC_STATUS } from '@/services/sync/status';

import { createTestContext } from './createTestContext';
import { createFakeServer } from './fakeServer';
import { insertOrder } from './insertRecords';

/** A phone that holds one order, and the fake server that it talks to. */
export async function createSyncFixture() {
  const server = createFakeServer();
  const status = { ...INITIAL_SYNC_STATUS };
  const context = await createTestContext({
    fetch: server.fetch,
    updateStatus: (changes) => Object.assign(status, changes),
  });
  const order = await insertOrder(context);
  const workOrderId = order.id;
  return {
    server,
    status,
    context,
    order,
    workOrderId,
    readOrder: (id = workOrderId) => readWorkOrder(context, id),
  };
}

export function buildVehicleInput(plate) {
  return { plate, vin: '', make: 'Ford', model: 'Transit' };
}

/** Also creates the order's company and vehicle. */
export function createLocalOrder(context, templateId) {
  return createOrder(context, {
    company: { name: 'Harbour Freight' },
    carrier: null,
    vehicle: buildVehicleInput('XY-987-ZT'),
    templateId,
    scheduledAt: null,
    siteAddress: '',
    instructions: '',
  });
}

export function addExtraPhoto(context, workOrderId, replacedAttachmentId = null) {
  const target = { workOrderId, stepId: null, requirementId: null };
  return addPhoto(context, { ...target, replacedAttachmentId, source: 'gallery' });
}

/** Skips the completion rules, which the sync engine does not evaluate. */
export function enqueueCompletion(context, workOrderId, attachmentIds = []) {
  const payload = { completedAt: context.clock.now().toISOString(), customerContactName: 'Dana' };
  return editOrder(context, workOrderId, async (change) => {
    await updateOrderRow(change, { ...payload, progress: 'completed' });
    await enqueueOrderItem(change, {
      entity: 'completion',
      entityId: workOrderId,
      op: 'upsert',
      payload: { ...payload, attachmentIds },
    });
  });
}
