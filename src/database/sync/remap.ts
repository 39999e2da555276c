import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '../connection';
import { deviceLinks, deviceRemovals, orderNotes } from '../schema/evidence';
import { devices, vehicles } from '../schema/fleet';
import { outboxItems } from '../schema/sync';
import { commands, sensorCalibrations } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

/** Moves a record created on the phone to the id under which the server already knew it. */
export async function remapRecordId(
  transaction: Transaction,
  entity: 'vehicle' | 'device',
  { localId, serverId }: { localId: string; serverId: string },
): Promise<void> {
  const recordTable = entity === 'vehicle' ? vehicles : devices;
  // If the server's row has already been pulled, the update is ignored and the duplicate deleted.
  await transaction.run(
    sql`update or ignore ${recordTable} set id = ${serverId} where id = ${localId}`,
  );
  await transaction.delete(recordTable).where(eq(recordTable.id, localId));

  if (entity === 'vehicle') {
    for (const table of [workOrders, devices, deviceLinks]) {
      await transaction
        .update(table)
        .set({ vehicleId: serverId })
        .where(eq(table.vehicleId, localId));
    }
    await transaction
      .update(deviceRemovals)
      .set({ previousVehicleId: serverId })
      .where(eq(deviceRemovals.previousVehicleId, localId));
  } else {
    for (const table of [deviceLinks, deviceRemovals, orderNotes, commands]) {
      await transaction
        .update(table)
        .set({ deviceId: serverId })
        .where(eq(table.deviceId, localId));
    }
    // The local table is pushed next, so it replaces one that was pulled under the server's id.
    await transaction.run(sql`
      update or replace ${sensorCalibrations} set device_id = ${serverId}
      where device_id = ${localId}`);
  }

  await transaction
    .update(outboxItems)
    .set({ entityId: serverId })
    .where(eq(outboxItems.entityId, localId));
  // A UUID occurs in a payload only as a reference, so replacing the text is exact.
  await transaction
    .update(outboxItems)
    .set({ payload: sql`replace(${outboxItems.payload}, ${localId}, ${serverId})` })
    .where(sql`instr(${outboxItems.payload}, ${localId})`);
}
