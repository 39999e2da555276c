import { eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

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

// One statement, because each commit repeats the read and each statement costs up to 3 native calls.
const prepareChildQuery = definePreparedQuery((executor) =>
  executor.query.workOrders.findFirst({
    columns: {},
    where: eq(workOrders.id, orderId),
    with: {
      stepResults: true,
      notes: { orderBy: [orderNotes.createdAt, insertionOrder] },
      attachments: { orderBy: [attachments.createdAt, insertionOrder] },
      commands: { orderBy: [commands.createdAt, insertionOrder] },
      diagnosticRuns: { orderBy: diagnosticRuns.ranAt },
      reviewFlags: { orderBy: reviewFlags.createdAt },
      sensorCalibrations: true,
      handovers: true,
    },
  }),
);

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

export async function findOrderChildren(
  executor: Executor,
  workOrderId: string,
): Promise<OrderChildren | undefined> {
  const [children, linkedDevices, removedDevices] = await Promise.all([
    prepareChildQuery(executor).get({ workOrderId }),
    listOrderDevices(executor, workOrderId),
    listRemovedDevices(executor, workOrderId),
  ]);
  return children && { ...children, devices: linkedDevices, removedDevices };
}
