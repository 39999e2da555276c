import { eq } from 'drizzle-orm';

import type { PushItem } from '@/api/types';
import type { Transaction } from '@/database/connection';
import { enqueueOutboxItem } from '@/database/outbox';
import { type WorkOrder, workOrders } from '@/database/schema/workOrders';
import { isOrderReadOnly } from '@/domain/orderStatus';

import type { ServiceContext, SyncContext } from '../context';
import { RecordError, requireRecord } from '../recordError';

/** An open transaction on one order. */
export interface OrderChange<Context = ServiceContext> {
  context: Context;
  transaction: Transaction;
  order: WorkOrder;
}

// The conditional type applies Omit to each member, which keeps the union discriminated.
type WithoutId<Item> = Item extends unknown ? Omit<Item, 'id'> : never;

export function assertOrderEditable(order: WorkOrder): void {
  if (isOrderReadOnly(order)) {
    throw new RecordError('order_read_only', `Work order ${order.id} is completed or cancelled`);
  }
}

/** Guards what the customer's signature covers: the vehicle, the trackers and the step values. */
export function assertNotSignedOff(order: WorkOrder): void {
  if (order.signOff !== null) {
    throw new RecordError('order_signed', `Work order ${order.id} has a sign-off`);
  }
}

/** Accepts a read-only order too. Most changes use `editOrder`. */
export function runOrderTransaction<Result>(
  context: ServiceContext,
  workOrderId: string,
  applyChange: (change: OrderChange) => Promise<Result>,
): Promise<Result> {
  return context.database.runTransaction(async (transaction) => {
    const order = await transaction
      .select()
      .from(workOrders)
      .where(eq(workOrders.id, workOrderId))
      .get();
    return applyChange({
      context,
      transaction,
      order: requireRecord(order, `Work order ${workOrderId}`),
    });
  });
}

export function editOrder<Result>(
  context: ServiceContext,
  workOrderId: string,
  applyChange: (change: OrderChange) => Promise<Result>,
): Promise<Result> {
  return runOrderTransaction(context, workOrderId, (change) => {
    assertOrderEditable(change.order);
    return applyChange(change);
  });
}

export async function updateOrderRow(
  { transaction, order }: OrderChange,
  values: Partial<WorkOrder>,
): Promise<void> {
  await transaction.update(workOrders).set(values).where(eq(workOrders.id, order.id));
}

export function enqueueOrderItem(
  { context, transaction, order }: OrderChange<SyncContext>,
  item: WithoutId<PushItem>,
): Promise<void> {
  const id = context.platform.createUuid();
  return enqueueOutboxItem(transaction, { ...item, id, workOrderId: order.id });
}

export function enqueueChildDeletion(
  change: OrderChange,
  entity: Extract<PushItem, { op: 'delete' }>['entity'],
  entityId: string,
): Promise<void> {
  const payload = { workOrderId: change.order.id };
  return enqueueOrderItem(change, { entity, entityId, op: 'delete', payload });
}

export function enqueueOrderHeader(change: OrderChange<SyncContext>): Promise<void> {
  const { order } = change;
  return enqueueOrderItem(change, {
    entity: 'workOrder',
    entityId: order.id,
    op: 'upsert',
    version: order.version,
    payload: {
      vehicleId: order.vehicleId,
      companyId: order.companyId,
      carrierId: order.carrierId,
      templateId: order.templateId,
      assigneeId: order.assigneeId,
      scheduledAt: order.scheduledAt,
      siteAddress: order.siteAddress,
      instructions: order.instructions,
    },
  });
}
