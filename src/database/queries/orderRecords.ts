import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { alias, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Company, Device, GuideTemplate, Handover, Vehicle } from '@/api/types';

import { listRemovedDevices, type RemovedDevice } from './vehicleDevices';
import type { Executor } from '../connection';
import { definePreparedQuery } from '../preparedQuery';
import { type OrderSyncState, selectOrderSyncState } from './syncState';
import {
  type Attachment,
  attachments,
  deviceLinks,
  type OrderNote,
  orderNotes,
  type ReviewFlag,
  reviewFlags,
  type StepResult,
  stepResults,
} from '../schema/evidence';
import { companies, devices, vehicles } from '../schema/fleet';
import { templates } from '../schema/library';
import { syncState } from '../schema/sync';
import {
  commands,
  type ConfigCommand,
  type DiagnosticRun,
  diagnosticRuns,
  handovers,
  type SensorCalibration,
  sensorCalibrations,
} from '../schema/tracker';
import {
  type CompletionDraft,
  completionDrafts,
  type WorkOrder,
  workOrders,
} from '../schema/workOrders';

export interface OrderWithReferences {
  order: WorkOrder;
  vehicle: Vehicle;
  company: Company;
  carrier: Company | null;
  /** The pinned revision once the intervention has started. */
  template: GuideTemplate;
  draft: CompletionDraft | null;
  syncState: OrderSyncState;
  /** Server time minus phone time at the latest pull. */
  pullClockOffsetMs: number | null;
}

export interface DeviceWithLink extends Device {
  deviceLinkId: string;
  unlinkedAt: string | null;
}

/** Each list is in chronological order. */
export interface OrderChildren {
  devices: DeviceWithLink[];
  removedDevices: RemovedDevice[];
  stepResults: StepResult[];
  notes: OrderNote[];
  attachments: Attachment[];
  commands: ConfigCommand[];
  diagnosticRuns: DiagnosticRun[];
  reviewFlags: ReviewFlag[];
  sensorCalibrations: SensorCalibration[];
  handovers: Handover[];
}

const carriers = alias(companies, 'carriers');
const insertionOrder = sql`rowid`;
const orderId = sql.placeholder('workOrderId');

const prepareOrderQuery = definePreparedQuery((executor) =>
  executor
    .select({
      order: workOrders,
      vehicle: vehicles,
      company: companies,
      carrier: carriers,
      template: templates,
      draft: completionDrafts,
      syncState: selectOrderSyncState(workOrders.id),
      pullClockOffsetMs: sql<number | null>`(select clock_offset_ms from ${syncState})`,
    })
    .from(workOrders)
    .innerJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
    .innerJoin(companies, eq(companies.id, workOrders.companyId))
    .leftJoin(carriers, eq(carriers.id, workOrders.carrierId))
    .innerJoin(
      templates,
      eq(templates.id, sql`coalesce(${workOrders.pinnedTemplateId}, ${workOrders.templateId})`),
    )
    .leftJoin(completionDrafts, eq(completionDrafts.workOrderId, workOrders.id))
    .where(eq(workOrders.id, orderId)),
);

const prepareDeviceQuery = definePreparedQuery((executor) =>
  executor
    .select({
      ...getTableColumns(devices),
      deviceLinkId: deviceLinks.id,
      unlinkedAt: deviceLinks.unlinkedAt,
    })
    .from(deviceLinks)
    .innerJoin(devices, eq(devices.id, deviceLinks.deviceId))
    .where(eq(deviceLinks.workOrderId, orderId))
    .orderBy(deviceLinks.linkedAt),
);

function defineChildQuery<Table extends SQLiteTable & { workOrderId: SQLiteColumn }>(
  table: Table,
  ...ordering: (SQLiteColumn | SQL)[]
): (executor: Executor, workOrderId: string) => Promise<Table['$inferSelect'][]> {
  const prepareQuery = definePreparedQuery((executor) =>
    executor
      .select()
      .from<SQLiteTable>(table)
      .where(eq(table.workOrderId, orderId))
      .orderBy(...ordering),
  );
  return (executor, workOrderId) => prepareQuery(executor).all({ workOrderId });
}

const listStepResults = defineChildQuery(stepResults);
const listNotes = defineChildQuery(orderNotes, orderNotes.createdAt, insertionOrder);
const listAttachments = defineChildQuery(attachments, attachments.createdAt, insertionOrder);
const listCommands = defineChildQuery(commands, commands.createdAt, insertionOrder);
const listDiagnosticRuns = defineChildQuery(diagnosticRuns, diagnosticRuns.ranAt);
const listReviewFlags = defineChildQuery(reviewFlags, reviewFlags.createdAt);
const listHandovers = defineChildQuery(handovers);
export const listSensorCalibrations = defineChildQuery(sensorCalibrations);

export function findOrderWithReferences(
  executor: Executor,
  workOrderId: string,
): Promise<OrderWithReferences | undefined> {
  return prepareOrderQuery(executor).get({ workOrderId });
}

export function listOrderDevices(
  executor: Executor,
  workOrderId: string,
): Promise<DeviceWithLink[]> {
  return prepareDeviceQuery(executor).all({ workOrderId });
}

export async function listOrderChildren(
  executor: Executor,
  workOrderId: string,
): Promise<OrderChildren> {
  const [
    deviceRows,
    removedDevices,
    resultRows,
    noteRows,
    attachmentRows,
    commandRows,
    runRows,
    flagRows,
    calibrationRows,
    handoverRows,
  ] = await Promise.all([
    listOrderDevices(executor, workOrderId),
    listRemovedDevices(executor, workOrderId),
    listStepResults(executor, workOrderId),
    listNotes(executor, workOrderId),
    listAttachments(executor, workOrderId),
    listCommands(executor, workOrderId),
    listDiagnosticRuns(executor, workOrderId),
    listReviewFlags(executor, workOrderId),
    listSensorCalibrations(executor, workOrderId),
    listHandovers(executor, workOrderId),
  ]);
  return {
    devices: deviceRows,
    removedDevices,
    stepResults: resultRows,
    notes: noteRows,
    attachments: attachmentRows,
    commands: commandRows,
    diagnosticRuns: runRows,
    reviewFlags: flagRows,
    sensorCalibrations: calibrationRows,
    handovers: handoverRows,
  };
}
