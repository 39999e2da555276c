import { eq, inArray, max, sql } from 'drizzle-orm';

import type { Company, Device, Vehicle } from '@/api/types';

import type { Transaction } from '../connection';
import { companies, devices, vehicles } from '../schema/fleet';
import { type OutboxItem, outboxItems } from '../schema/sync';
import { type WorkOrder, workOrders } from '../schema/workOrders';

interface OrderRecords {
  order: WorkOrder;
  companies: Company[];
  vehicles: Vehicle[];
  devices: Device[];
}

export function findCompany(transaction: Transaction, id: string): Promise<Company | undefined> {
  return transaction.select().from(companies).where(eq(companies.id, id)).get();
}

/** Resolves to the order and the fleet records that it or its outbox items refer to. */
export async function findOrderRecords(
  transaction: Transaction,
  workOrderId: string,
): Promise<OrderRecords | null> {
  const [order] = await transaction.select().from(workOrders).where(eq(workOrders.id, workOrderId));
  if (!order) return null;

  const companyIds = [order.companyId, order.carrierId].filter((id) => id !== null);
  const deviceIds = transaction
    .select({ id: sql`${outboxItems.payload} ->> 'deviceId'` })
    .from(outboxItems)
    .where(eq(outboxItems.workOrderId, workOrderId));
  return {
    order,
    companies: await transaction.select().from(companies).where(inArray(companies.id, companyIds)),
    vehicles: await transaction.select().from(vehicles).where(eq(vehicles.id, order.vehicleId)),
    devices: await transaction.select().from(devices).where(inArray(devices.id, deviceIds)),
  };
}

/** Negates the sequence of the order's newest item, which puts it first in its queue. */
export async function moveLastItemToFront(
  transaction: Transaction,
  workOrderId: string,
): Promise<void> {
  const lastSequence = transaction
    .select({ sequence: max(outboxItems.sequence) })
    .from(outboxItems)
    .where(eq(outboxItems.workOrderId, workOrderId));
  await transaction
    .update(outboxItems)
    .set({ sequence: sql`-${outboxItems.sequence}` })
    .where(eq(outboxItems.sequence, lastSequence));
}

export function isMovedItem(item: OutboxItem): boolean {
  return item.sequence < 0;
}
