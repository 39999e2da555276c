import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { Company, Device, GuideTemplate, Handover, Vehicle } from '@/api/types';

import { listRemovedDevices, type RemovedDevice } from './vehicleDevices';
import type { Executor } from '../connection';
import { listSensorCalibrations } from './calibrations';
import { listHandovers } from './handovers';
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
  type SensorCalibration,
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

export async function findOrderWithReferences(
  executor: Executor,
  workOrderId: string,
): Promise<OrderWithReferences | undefined> {
  return executor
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
    .where(eq(workOrders.id, workOrderId))
    .get();
}

export async function listOrderDevices(
  executor: Executor,
  workOrderId: string,
): Promise<DeviceWithLink[]> {
  return executor
    .select({
      ...getTableColumns(devices),
      deviceLinkId: deviceLinks.id,
      unlinkedAt: deviceLinks.unlinkedAt,
    })
    .from(deviceLinks)
    .innerJoin(devices, eq(devices.id, deviceLinks.deviceId))
    .where(eq(deviceLinks.workOrderId, workOrderId))
    .orderBy(deviceLinks.linkedAt);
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
    sensorCalibrations,
    handovers,
  ] = await Promise.all([
    listOrderDevices(executor, workOrderId),
    listRemovedDevices(executor, workOrderId),
    executor.select().from(stepResults).where(eq(stepResults.workOrderId, workOrderId)),
    executor
      .select()
      .from(orderNotes)
      .where(eq(orderNotes.workOrderId, workOrderId))
      .orderBy(orderNotes.createdAt, insertionOrder),
    executor
      .select()
      .from(attachments)
      .where(eq(attachments.workOrderId, workOrderId))
      .orderBy(attachments.createdAt, insertionOrder),
    executor
      .select()
      .from(commands)
      .where(eq(commands.workOrderId, workOrderId))
      .orderBy(commands.createdAt, insertionOrder),
    executor
      .select()
      .from(diagnosticRuns)
      .where(eq(diagnosticRuns.workOrderId, workOrderId))
      .orderBy(diagnosticRuns.ranAt),
    executor
      .select()
      .from(reviewFlags)
      .where(eq(reviewFlags.workOrderId, workOrderId))
      .orderBy(reviewFlags.createdAt),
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
    sensorCalibrations,
    handovers,
  };
}
