import type { WorkOrderAggregate } from '@/api/types';

import { inJsonArray, upsertRows } from '../bulk';
import type { Transaction } from '../connection';
import { HEADER_FIELDS, recordConflicts, recordNotices } from './conflicts';
import { getCalibrationKey, getStepKey, type HasUnsentChange } from './unsentChanges';
import {
  attachments,
  deviceLinks,
  deviceRemovals,
  orderNotes,
  reviewFlags,
  stepResults,
} from '../schema/evidence';
import type { OutboxItem } from '../schema/sync';
import { handovers, sensorCalibrations } from '../schema/tracker';
import { type WorkOrder, workOrders } from '../schema/workOrders';

/** The columns of an order that each entity writes. */
const ORDER_COLUMNS: [OutboxItem['entity'], (keyof WorkOrder)[]][] = [
  ['workOrder', ['version', ...HEADER_FIELDS]],
  ['intervention', ['progress', 'startedAt', 'pinnedTemplateId']],
  ['signOff', ['signOff']],
  [
    'completion',
    [
      'progress',
      'completedAt',
      'completedById',
      'completedLat',
      'completedLng',
      'completedAccuracyMeters',
      'customerContactName',
      'customerContactPhone',
      'signatureMediaId',
      'unsignedReason',
      'failureReason',
      'failureNote',
    ],
  ],
];

function keepUnsentColumns(
  order: WorkOrderAggregate,
  localOrder: WorkOrder,
  hasUnsentChange: HasUnsentChange,
): WorkOrderAggregate {
  const entries = ORDER_COLUMNS.filter(([entity]) => hasUnsentChange(entity, order.id)).flatMap(
    ([, columns]) => columns.map((column) => [column, localOrder[column]] as const),
  );
  return { ...order, ...Object.fromEntries(entries) };
}

async function reportAdminChanges(
  transaction: Transaction,
  localOrder: WorkOrder,
  order: WorkOrderAggregate,
): Promise<void> {
  if (order.cancelledAt !== null && localOrder.cancelledAt === null) {
    await recordNotices(transaction, 'cancelled', [localOrder]);
  }
  if (localOrder.progress !== 'open') {
    await recordConflicts(transaction, localOrder, order, ['vehicleId', 'templateId']);
  }
}

async function saveOrderRows(
  transaction: Transaction,
  orders: WorkOrderAggregate[],
  hasUnsentChange: HasUnsentChange,
): Promise<void> {
  const rowsById = new Map(orders.map((order) => [order.id, order]));
  const localOrders = await transaction
    .select()
    .from(workOrders)
    .where(inJsonArray(workOrders.id, [...rowsById.keys()]));
  for (const localOrder of localOrders) {
    const order = rowsById.get(localOrder.id) as WorkOrderAggregate;
    const row = keepUnsentColumns(order, localOrder, hasUnsentChange);
    rowsById.set(row.id, row);
    await reportAdminChanges(transaction, localOrder, row);
  }
  await upsertRows(transaction, workOrders, [...rowsById.values()]);
}

export async function savePulledOrders(
  transaction: Transaction,
  orders: WorkOrderAggregate[],
  hasUnsentChange: HasUnsentChange,
): Promise<void> {
  if (orders.length === 0) return;
  const linkRows = orders
    .flatMap((order) => order.deviceLinks)
    .filter((row) => !hasUnsentChange('deviceLink', row.id));
  const removalRows = orders
    .flatMap((order) => order.deviceRemovals)
    .filter((row) => !hasUnsentChange('deviceRemoval', row.id));
  const stepRows = orders
    .flatMap((order) => order.stepResults)
    .filter((row) => !hasUnsentChange('stepResult', getStepKey(row)));
  const noteRows = orders
    .flatMap((order) => order.notes)
    .filter((row) => !hasUnsentChange('orderNote', row.id));
  const attachmentRows = orders
    .flatMap((order) => order.attachments)
    .filter((row) => !hasUnsentChange('attachment', row.id))
    .filter((row) => row.remoteKey !== null || !hasUnsentChange('file', row.id))
    .map((row) => ({ ...row, uploadState: row.remoteKey ? 'uploaded' : 'pending' }) as const);
  const calibrationRows = orders
    .flatMap((order) => order.sensorCalibrations)
    .filter((row) => !hasUnsentChange('sensorCalibration', getCalibrationKey(row)));
  const handoverRows = orders.flatMap((order) => order.handovers);
  const flagRows = orders.flatMap((order) => order.reviewFlags);

  await saveOrderRows(transaction, orders, hasUnsentChange);
  await upsertRows(transaction, deviceLinks, linkRows);
  await upsertRows(transaction, deviceRemovals, removalRows);
  await upsertRows(transaction, stepResults, stepRows);
  await upsertRows(transaction, orderNotes, noteRows);
  await upsertRows(transaction, attachments, attachmentRows);
  await upsertRows(transaction, sensorCalibrations, calibrationRows);
  await upsertRows(transaction, handovers, handoverRows);
  await upsertRows(transaction, reviewFlags, flagRows);
}
