import { and, eq, inArray, lt, sql } from 'drizzle-orm';

import type { Executor } from '../connection';
import { listPushQueues } from './queues';
import { type OutboxItem, outboxItems } from '../schema/sync';

const REFERENCE_KEYS = ['companyId', 'carrierId', 'vehicleId', 'previousVehicleId', 'deviceId'];

function getReferencedIds({ payload }: OutboxItem): string[] {
  return Object.entries(payload).flatMap(([key, value]) =>
    REFERENCE_KEYS.includes(key) && typeof value === 'string' ? [value] : [],
  );
}

/** The last link or removal to arrive decides a device's vehicle, so they keep their order. */
async function listEarlierLinkOrderIds(executor: Executor, item: OutboxItem): Promise<string[]> {
  if (!('previousVehicleId' in item.payload)) return [];
  const links = await executor
    .select({ workOrderId: outboxItems.workOrderId })
    .from(outboxItems)
    .where(
      and(
        eq(outboxItems.state, 'pending'),
        inArray(outboxItems.entity, ['deviceLink', 'deviceRemoval']),
        eq(sql`${outboxItems.payload} ->> 'deviceId'`, item.payload.deviceId),
        lt(outboxItems.sequence, item.sequence),
      ),
    );
  return links.flatMap((link) => link.workOrderId ?? []).filter((id) => id !== item.workOrderId);
}

/** Resolves to the id of a queue that must be pushed before `item`, if there is one. */
export async function findDependencyId(
  executor: Executor,
  item: OutboxItem,
): Promise<string | null> {
  const queueIds = [...getReferencedIds(item), ...(await listEarlierLinkOrderIds(executor, item))];
  if (queueIds.length === 0) return null;
  const [queue] = await listPushQueues(executor, queueIds);
  return queue?.id ?? null;
}
