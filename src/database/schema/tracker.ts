import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type {
  Handover,
  Mounting,
  ServerCommand,
  ServerDeviceState,
  ServerDiagnosticRun,
} from '@/api/types';
import type { CalibratedSensor, CalibrationPoint } from '@/domain/calibration';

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
    /** The tracker's error, or the API's if the server refused the command. */
    errorCode: text(),
    createdAt: text().notNull(),
    /** Null while the command is queued. */
    deadlineAt: text(),
    finishedAt: text(),
    /** Set before the first request: from then on, the server may hold the command. */
    isAttempted: integer({ mode: 'boolean' }).notNull().default(false),
    /** Server time minus phone time at the first response or pull. Null while queued. */
    clockOffsetMs: integer(),
  },
  (table) => [
    index('commands_work_order_id_index').on(table.workOrderId),
    index('commands_status_index').on(table.status),
  ],
);

/** The server's last answer about each tracker, so that its parameters show offline too. */
export const deviceStates = sqliteTable('device_states', {
  deviceId: text().primaryKey(),
  connection: text().$type<ServerDeviceState['connection']>().notNull(),
  lastSeenAt: text(),
  parameters: text({ mode: 'json' }).$type<ServerDeviceState['parameters']>().notNull(),
});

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
    warnings: text({ mode: 'json' }).$type<ServerDiagnosticRun['warnings']>().notNull().default([]),
    /** The `calibratedAt` of the newest calibration that the run applied. */
    calibratedAt: text(),
    /** Server time minus phone time when the result arrived. */
    clockOffsetMs: integer(),
  },
  (table) => [index('diagnostic_runs_work_order_id_index').on(table.workOrderId)],
);

export const sensorCalibrations = sqliteTable(
  'sensor_calibrations',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    sensor: text().$type<CalibratedSensor>().notNull(),
    points: text({ mode: 'json' }).$type<CalibrationPoint[]>().notNull(),
    calibratedAt: text().notNull(),
  },
  (table) => [
    uniqueIndex('sensor_calibrations_sensor_index').on(
      table.workOrderId,
      table.deviceId,
      table.sensor,
    ),
  ],
);

export const handovers = sqliteTable(
  'handovers',
  {
    ...orderChildColumns,
    deviceId: text().notNull(),
    address: text().notNull(),
    status: text().$type<Handover['status']>().notNull(),
    errorCode: text().$type<Handover['errorCode']>(),
    requestedAt: text().notNull(),
    finishedAt: text(),
  },
  (table) => [index('handovers_work_order_id_index').on(table.workOrderId)],
);

/** Where the latest order left a tracker, for each vehicle of the user's orders. */
export const mountings = sqliteTable(
  'mountings',
  {
    vehicleId: text().notNull(),
    deviceId: text().notNull(),
    orderNumber: text().notNull(),
    completedAt: text().notNull(),
    entries: text({ mode: 'json' }).$type<Mounting['entries']>().notNull(),
    photoKey: text(),
    parameters: text({ mode: 'json' }).$type<Mounting['parameters']>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.vehicleId, table.deviceId] })],
);

export type SensorCalibration = typeof sensorCalibrations.$inferSelect;
export type ConfigCommand = typeof commands.$inferSelect;
export type DeviceState = typeof deviceStates.$inferSelect;
export type DiagnosticRun = typeof diagnosticRuns.$inferSelect;
