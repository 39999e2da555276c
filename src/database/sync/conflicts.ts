import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { HeaderField } from '@/api/types';

import { inJsonArray, upsertRows } from '../bulk';
import type { Executor, Transaction } from '../connection';
import { companies, vehicles } from '../schema/fleet';
import { templates } from '../schema/library';
import { syncConflicts, type SyncNotice, syncNotices } from '../schema/sync';
import type { WorkOrder } from '../schema/workOrders';

export const HEADER_FIELDS = [
  'vehicleId',
  'companyId',
  'carrierId',
  'templateId',
  'assigneeId',
  'scheduledAt',
  'siteAddress',
  'instructions',
] as const satisfies HeaderField[];

/** A vehicle, company or template appears as its plate or name, and the assignee as null. */
export interface ConflictView {
  field: HeaderField;
  oldValue: string | null;
  newValue: string | null;
}

type Header = Pick<WorkOrder, HeaderField>;

/** The phone and the server format the same time differently. */
function getComparableValue(header: Header, field: HeaderField): string | number | null {
  const value = header[field];
  return field === 'scheduledAt' && value !== null ? Date.parse(value) : value;
}

export async function recordConflicts(
  transaction: Transaction,
  order: WorkOrder,
  serverHeader: Header,
  fields: readonly HeaderField[],
): Promise<void> {
  const conflicts = fields
    .filter((field) => getComparableValue(order, field) !== getComparableValue(serverHeader, field))
    .map((field) => ({
      workOrderId: order.id,
      field,
      oldValue: order[field],
      newValue: serverHeader[field],
    }));
  await upsertRows(transaction, syncConflicts, conflicts);
}

function selectDisplayValue(value: SQLiteColumn): SQL<string | null> {
  const companyName = sql`select ${companies.name} from ${companies} where ${companies.id} = ${value}`;
  const plate = sql`select ${vehicles.plate} from ${vehicles} where ${vehicles.id} = ${value}`;
  const templateName = sql`select ${templates.name} from ${templates} where ${templates.id} = ${value}`;
  return sql`case ${syncConflicts.field}
    when 'vehicleId' then (${plate})
    when 'companyId' then (${companyName})
    when 'carrierId' then (${companyName})
    when 'templateId' then (${templateName})
    when 'assigneeId' then null
    else ${value}
  end`;
}

export function listConflicts(executor: Executor, workOrderId: string): Promise<ConflictView[]> {
  return executor
    .select({
      field: syncConflicts.field,
      oldValue: selectDisplayValue(syncConflicts.oldValue),
      newValue: selectDisplayValue(syncConflicts.newValue),
    })
    .from(syncConflicts)
    .where(eq(syncConflicts.workOrderId, workOrderId));
}

export async function deleteConflicts(
  transaction: Transaction,
  workOrderId: string,
): Promise<void> {
  await transaction.delete(syncConflicts).where(eq(syncConflicts.workOrderId, workOrderId));
}

export function recordNotices(
  transaction: Transaction,
  kind: SyncNotice['kind'],
  orders: WorkOrder[],
): Promise<void> {
  const notices = orders.map(({ id, number }) => ({ workOrderId: id, kind, orderNumber: number }));
  return upsertRows(transaction, syncNotices, notices);
}

export function listNotices(executor: Executor): Promise<SyncNotice[]> {
  return executor.select().from(syncNotices).orderBy(syncNotices.orderNumber);
}

export async function deleteNotices(
  transaction: Transaction,
  kind: SyncNotice['kind'],
  workOrderIds: string[],
): Promise<void> {
  await transaction
    .delete(syncNotices)
    .where(and(eq(syncNotices.kind, kind), inJsonArray(syncNotices.workOrderId, workOrderIds)));
}
