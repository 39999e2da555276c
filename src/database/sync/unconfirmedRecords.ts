// A restore leaves no tombstones. Once an admin adds a lost company, vehicle or device again, under
// a new id, the phone would hold both.
import { and, eq, exists, inArray, isNotNull, not, notInArray, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { PullPage } from '@/api/types';

import { inJsonArray } from '../bulk';
import type { Transaction } from '../connection';
import { listRowIds } from './rowSets';
import { deviceLinks, deviceRemovals } from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { outboxItems, syncConflicts, unconfirmedRecords } from '../schema/sync';
import { workOrders } from '../schema/workOrders';

export async function markRecordsUnconfirmed(transaction: Transaction): Promise<void> {
  await transaction.run(sql`
    insert or ignore into ${unconfirmedRecords} (id)
    select id from ${companies} union all select id from ${vehicles} union all select id from ${devices}`);
}

async function deleteUnconfirmedRecords(transaction: Transaction): Promise<void> {
  const unconfirmedIds = transaction.select().from(unconfirmedRecords);

  function isDeletable(id: SQLiteColumn, ...references: SQLiteColumn[]): SQL | undefined {
    const conditions = [outboxItems.entityId, ...references].map((column) =>
      notInArray(id, transaction.select({ column }).from(column.table).where(isNotNull(column))),
    );
    return and(inArray(id, unconfirmedIds), ...conditions);
  }

  const isInOutboxPayload = exists(
    transaction
      .select()
      .from(outboxItems)
      .where(eq(sql`${outboxItems.payload} ->> 'companyId'`, companies.id)),
  );
  await transaction
    .delete(companies)
    .where(
      and(
        isDeletable(companies.id, workOrders.companyId, workOrders.carrierId),
        not(isInOutboxPayload),
      ),
    );
  await transaction
    .delete(devices)
    .where(isDeletable(devices.id, deviceLinks.deviceId, deviceRemovals.deviceId));
  const vehicleReferences = [
    workOrders.vehicleId,
    devices.vehicleId,
    deviceLinks.vehicleId,
    deviceRemovals.previousVehicleId,
    syncConflicts.oldValue,
  ];
  await transaction.delete(vehicles).where(isDeletable(vehicles.id, ...vehicleReferences));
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
