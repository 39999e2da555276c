// A restore leaves no tombstones. Once an admin adds a lost company, vehicle or device again, under
// a new id, the phone would hold both.
import { and, inArray, isNotNull, notInArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { PullPage } from '@/api/types';

import { inJsonArray } from '../bulk';
import type { Transaction } from '../connection';
import { listRowIds } from './rowSets';
import { deviceLinks, deviceRemovals } from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { outboxItems, syncConflicts, unconfirmedRecords } from '../schema/sync';
import { workOrders } from '../schema/workOrders';

/** Each table's id and the columns that refer to it. Devices refer to vehicles, so they precede them. */
const REFERENCE_COLUMNS: [SQLiteColumn, ...SQLiteColumn[]][] = [
  [companies.id, workOrders.companyId, workOrders.carrierId],
  [devices.id, deviceLinks.deviceId, deviceRemovals.deviceId],
  [
    vehicles.id,
    workOrders.vehicleId,
    devices.vehicleId,
    deviceLinks.vehicleId,
    deviceRemovals.previousVehicleId,
    syncConflicts.oldValue,
  ],
];

export async function markRecordsUnconfirmed(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    insert or ignore into ${unconfirmedRecords} (id)
    select id from ${companies} union all select id from ${vehicles} union all select id from ${devices}`);
}

async function deleteUnconfirmedRecords(transaction: Transaction): Promise<void> {
  // A replayed item needs every record that it names, even one that its order no longer has.
  await transaction.run(sql`
    delete from ${unconfirmedRecords} where id in (
      select entity_id from ${outboxItems}
      union all select field.value from ${outboxItems}, json_each(payload) as field)`);
  const unconfirmedIds = transaction.select().from(unconfirmedRecords);

  for (const [id, ...references] of REFERENCE_COLUMNS) {
    const conditions = references.map((column) =>
      notInArray(id, transaction.select({ column }).from(column.table).where(isNotNull(column))),
    );
    await transaction.delete(id.table).where(and(inArray(id, unconfirmedIds), ...conditions));
  }
  await transaction.delete(unconfirmedRecords);
}

/** The last page deletes the records that no page had, unless an order or the outbox needs them. */
export async function confirmPulledRecords(
  transaction: Transaction,
  page: PullPage,
): Promise<void> {
  if (!(await transaction.select().from(unconfirmedRecords).limit(1).get())) return;
  const ids = [
    ...page.companies.map(({ id }) => id),
    ...listRowIds(page.vehicles),
    ...listRowIds(page.devices),
  ];
  await transaction.delete(unconfirmedRecords).where(inJsonArray(unconfirmedRecords.id, ids));
  if (!page.hasMore) await deleteUnconfirmedRecords(transaction);
}
