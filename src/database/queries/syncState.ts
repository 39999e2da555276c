import { type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { SYNC_ERROR_ATTEMPT_COUNT } from '@/domain/backoff';

import { isUnacknowledged } from '../outbox';
import { outboxItems } from '../schema/sync';

export type OrderSyncState = 'clean' | 'pending' | 'error';

/** A select column that derives the state from the outbox, so it cannot go stale. */
export function selectOrderSyncState(workOrderId: SQLiteColumn): SQL<OrderSyncState> {
  const subquery = sql`
    select case
      when count(*) = 0 then 'clean'
      when max(${outboxItems.state} = 'rejected'
        or ${outboxItems.attempts} >= ${SYNC_ERROR_ATTEMPT_COUNT}) then 'error'
      else 'pending'
    end
    from ${outboxItems}
    where ${isUnacknowledged} and ${outboxItems.workOrderId} = ${workOrderId}`;
  // In a single-table select, Drizzle drops table names from the outermost template only.
  return sql<OrderSyncState>`(${subquery})`;
}
