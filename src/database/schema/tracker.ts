import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ServerCommand, ServerDiagnosticRun } from '@/api/types';

import { orderChildColumns } from './evidence';

export const commands = sqliteTable(
  'commands',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    kind: text().$type<ServerCommand['kind']>().notNull(),
    payload: text({ mode: 'json' }).$type<ServerCommand['payload']>().notNull(),
    status: text().$type<ServerCommand['status'] | 'queued'>().notNull(),
    error: text(),
    errorCode: text().$type<ServerCommand['errorCode']>(),
    createdAt: text().notNull(),
    /** Null while the command is queued. */
    deadlineAt: text(),
    finishedAt: text(),
  },
  (table) => [index('commands_work_order_id_index').on(table.workOrderId)],
);

export const diagnosticRuns = sqliteTable(
  'diagnostic_runs',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    deviceLinkId: text().notNull(),
    ranAt: text().notNull(),
    lastSeenAt: text(),
    firmware: text(),
    status: text({ mode: 'json' }).$type<ServerDiagnosticRun['status']>(),
    checks: text({ mode: 'json' }).$type<ServerDiagnosticRun['checks']>().notNull(),
    passed: integer({ mode: 'boolean' }).notNull(),
    /** Server time minus phone time when the result arrived. Null for a run that was pulled. */
    clockOffsetMs: integer(),
  },
  (table) => [index('diagnostic_runs_work_order_id_index').on(table.workOrderId)],
);

export type ConfigCommand = typeof commands.$inferSelect;
export type DiagnosticRun = typeof diagnosticRuns.$inferSelect;
