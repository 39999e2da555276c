import { count, eq } from 'drizzle-orm';

import type { Executor } from '../connection';
import { listPendingItems, type PendingItem } from './syncState';
import { vehicles } from '../schema/fleet';
import { commands } from '../schema/tracker';
import { workOrders } from '../schema/workOrders';

type GroupHeader = Pick<PendingItem, 'workOrderId' | 'orderNumber' | 'plate'>;

/** The unsent work of one order. Companies, vehicles and devices share a null `workOrderId`. */
export interface PendingGroup extends GroupHeader {
  items: PendingItem[];
  /** Commands wait in their own queue, outside the outbox. */
  commandCount: number;
}

export async function listPendingGroups(executor: Executor): Promise<PendingGroup[]> {
  const groups = new Map<string | null, PendingGroup>();

  function getOrCreateGroup({ workOrderId, orderNumber, plate }: GroupHeader): PendingGroup {
    const emptyGroup = { workOrderId, orderNumber, plate, items: [], commandCount: 0 };
    const group = groups.get(workOrderId) ?? emptyGroup;
    groups.set(workOrderId, group);
    return group;
  }

  for (const item of await listPendingItems(executor)) getOrCreateGroup(item).items.push(item);

  const commandCounts = await executor
    .select({
      workOrderId: workOrders.id,
      orderNumber: workOrders.number,
      plate: vehicles.plate,
      commandCount: count(),
    })
    .from(commands)
    .innerJoin(workOrders, eq(workOrders.id, commands.workOrderId))
    .leftJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
    .where(eq(commands.status, 'queued'))
    .groupBy(workOrders.id);
  for (const row of commandCounts) getOrCreateGroup(row).commandCount = row.commandCount;

  return [...groups.values()];
}
