import type { Executor } from '@/database/connection';
import {
  type DeviceWithLink,
  findOrderChildren,
  findOrderWithReferences,
  type OrderChildren,
  type OrderWithReferences,
} from '@/database/queries/orderRecords';
import type { Attachment, OrderNote } from '@/database/schema/evidence';
import type { Step } from '@/database/schema/library';
import type { DiagnosticRun } from '@/database/schema/tracker';
import type { WorkOrder } from '@/database/schema/workOrders';
import { getLatestRun } from '@/domain/diagnosticsState';
import { getOrderStatus, isOrderReadOnly, type OrderStatus } from '@/domain/orderStatus';
import { getCurrentStepIndex, getDoneStepIds, getVisibleSteps } from '@/domain/steps';

import type { ServiceContext } from '../context';
import { requireRecord } from '../recordError';
import type { OrderChange } from './orderChange';

export interface LinkedDevice extends DeviceWithLink {
  firmwareOverride: OrderNote | null;
  latestRun: DiagnosticRun | null;
}

export interface OrderDetail extends OrderWithReferences, OrderChildren {
  status: OrderStatus;
  isReadOnly: boolean;
  /** The steps that the user's role sees. */
  steps: Step[];
  doneStepIds: string[];
  currentStepIndex: number;
  devices: LinkedDevice[];
  photos: Attachment[];
  /** Picked files and manuals from the library. */
  documents: Attachment[];
  signature: Attachment | null;
  report: Attachment | null;
  /** Add it to the phone's time to get the server's. */
  clockOffsetMs: number;
}

/** A device that has moved to another vehicle stays on a completed order, as evidence. */
function getLinkedDevices(order: WorkOrder, children: OrderChildren): LinkedDevice[] {
  const links = children.devices
    .filter((device) => device.unlinkedAt === null || order.progress === 'completed')
    .filter(({ id }) => !children.removedDevices.some(({ device }) => device.id === id));
  const latestLinks = new Map(links.map((device) => [device.id, device]));
  const overrideNotes = children.notes.filter((note) => note.kind === 'firmware_override');
  return [...latestLinks.values()].map((device) => ({
    ...device,
    firmwareOverride: overrideNotes.find((note) => note.deviceId === device.id) ?? null,
    latestRun: getLatestRun(children.diagnosticRuns, device.id) ?? null,
  }));
}

export async function readWorkOrder(
  context: ServiceContext,
  workOrderId: string,
  executor: Executor = context.database.reader,
): Promise<OrderDetail | null> {
  // The statements are queued together, so that the read does not wait behind a write for each.
  const [references, children] = await Promise.all([
    findOrderWithReferences(executor, workOrderId),
    findOrderChildren(executor, workOrderId),
  ]);
  if (!references || !children) return null;

  const { order, template, syncState } = references;
  const { attachments, stepResults, diagnosticRuns } = children;
  const steps = getVisibleSteps(template.steps, context.user.role);
  const photos = attachments.filter(({ kind }) => kind === 'photo');
  const doneStepIds = getDoneStepIds({ steps, stepResults, photos });
  return {
    ...references,
    ...children,
    status: getOrderStatus(order, syncState),
    isReadOnly: isOrderReadOnly(order),
    steps,
    doneStepIds,
    currentStepIndex: getCurrentStepIndex(steps, order.currentStepId, doneStepIds),
    devices: getLinkedDevices(order, children),
    photos,
    documents: attachments.filter(({ kind }) => kind === 'document' || kind === 'manual'),
    signature: attachments.findLast(({ kind }) => kind === 'signature') ?? null,
    report: attachments.find(({ kind }) => kind === 'report') ?? null,
    clockOffsetMs:
      diagnosticRuns.findLast((run) => run.clockOffsetMs !== null)?.clockOffsetMs ??
      references.pullClockOffsetMs ??
      0,
  };
}

export async function readChangedOrder({
  context,
  transaction,
  order,
}: OrderChange): Promise<OrderDetail> {
  return requireRecord(
    await readWorkOrder(context, order.id, transaction),
    `Work order ${order.id}`,
  );
}
