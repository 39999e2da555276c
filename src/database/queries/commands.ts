import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { ServerCommand } from '@/api/types';

import type { Executor, Transaction } from '../connection';
import { definePreparedQuery } from '../preparedQuery';
import { commands, type ConfigCommand } from '../schema/tracker';

const prepareStatusQuery = definePreparedQuery((executor) =>
  executor
    .select()
    .from(commands)
    .where(eq(commands.status, sql.placeholder('status')))
    .orderBy(sql`rowid`),
);

/** In order of insertion, which does not depend on the phone's clock. */
export function listCommandsByStatus(
  executor: Executor,
  status: ConfigCommand['status'],
): Promise<ConfigCommand[]> {
  return prepareStatusQuery(executor).all({ status });
}

export function getQueuedCommand(
  executor: Executor,
  commandId: string,
): Promise<ConfigCommand | undefined> {
  return executor
    .select()
    .from(commands)
    .where(and(eq(commands.id, commandId), eq(commands.status, 'queued')))
    .get();
}

export function listDeviceCommands(
  executor: Executor,
  workOrderId: string,
  deviceId: string,
): Promise<ConfigCommand[]> {
  return executor
    .select()
    .from(commands)
    .where(and(eq(commands.workOrderId, workOrderId), eq(commands.deviceId, deviceId)))
    .orderBy(sql`rowid`);
}

export async function insertCommand(
  transaction: Transaction,
  row: typeof commands.$inferInsert,
): Promise<void> {
  await transaction.insert(commands).values(row);
}

/** Resolves to false if the command was deleted or changed its status since it was read. */
export async function updateCommand(
  transaction: Transaction,
  { id, status }: ConfigCommand,
  changes: Partial<ConfigCommand>,
): Promise<boolean> {
  const rows = await transaction
    .update(commands)
    .set(changes)
    .where(and(eq(commands.id, id), eq(commands.status, status)))
    .returning({ id: commands.id });
  return rows.length > 0;
}

/** The first offset is kept: a later response can be delayed while the app is suspended. */
export async function saveServerCommand(
  transaction: Transaction,
  command: ServerCommand,
  clockOffsetMs: number,
): Promise<void> {
  await transaction
    .update(commands)
    .set({ ...command, clockOffsetMs: sql`coalesce(${commands.clockOffsetMs}, ${clockOffsetMs})` })
    .where(eq(commands.id, command.id));
}

async function deleteUnattempted(transaction: Transaction, condition: SQL): Promise<void> {
  await transaction
    .delete(commands)
    .where(and(condition, eq(commands.status, 'queued'), eq(commands.isAttempted, false)));
}

export function deleteUnattemptedCommand(transaction: Transaction, id: string): Promise<void> {
  return deleteUnattempted(transaction, eq(commands.id, id));
}

export function deleteUnattemptedOrderCommands(
  transaction: Transaction,
  workOrderId: string,
): Promise<void> {
  return deleteUnattempted(transaction, eq(commands.workOrderId, workOrderId));
}
