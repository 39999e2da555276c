import { and, isNotNull, isNull } from 'drizzle-orm';

import type { ServerCommand, WorkOrderAggregate } from '@/api/types';

import { inJsonArray, upsertRows } from '../bulk';
import type { Transaction } from '../connection';
import { commands, diagnosticRuns } from '../schema/tracker';

/** A page can be older than the result that the phone got by polling the command. */
async function saveCommands(transaction: Transaction, rows: ServerCommand[]): Promise<void> {
  const sentIds = rows.filter((row) => row.status === 'sent').map((row) => row.id);
  const finishedRows = await transaction
    .select({ id: commands.id })
    .from(commands)
    .where(and(inJsonArray(commands.id, sentIds), isNotNull(commands.finishedAt)));
  const finishedIds = new Set(finishedRows.map((row) => row.id));
  await upsertRows(
    transaction,
    commands,
    rows.filter((row) => !finishedIds.has(row.id)),
  );
}

/** `clockOffsetMs` is server time minus phone time. */
export async function saveTrackerRecords(
  transaction: Transaction,
  orders: WorkOrderAggregate[],
  clockOffsetMs: number,
): Promise<void> {
  const commandRows = orders.flatMap((order) => order.commands);
  const runRows = orders.flatMap((order) => order.diagnosticRuns);
  const ids = [...commandRows, ...runRows].map((row) => row.id);
  if (ids.length === 0) return;

  await saveCommands(transaction, commandRows);
  await upsertRows(transaction, diagnosticRuns, runRows);
  // After a lost response, or on another phone, only the pull delivers the row.
  for (const table of [commands, diagnosticRuns]) {
    await transaction
      .update(table)
      .set({ clockOffsetMs })
      .where(and(inJsonArray(table.id, ids), isNull(table.clockOffsetMs)));
  }
}
