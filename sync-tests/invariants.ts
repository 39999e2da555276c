import { getSyncSummary, listPendingItems } from '@/database/queries/syncState';
import * as evidenceTables from '@/database/schema/evidence';
import { companies, devices, vehicles } from '@/database/schema/fleet';
import { syncConflicts } from '@/database/schema/sync';
import { diagnosticRuns } from '@/database/schema/tracker';
import { workOrders } from '@/database/schema/workOrders';

import type { ServerState } from './admin';
import type { Phone } from './Phone';
import type { WriteLog } from './WriteLog';

const {
  deviceLinks,
  deviceRemovals,
  stepResults,
  orderNotes: notes,
  attachments,
  reviewFlags,
} = evidenceTables;
const CHILD_TABLES = {
  deviceLinks,
  deviceRemovals,
  stepResults,
  notes,
  attachments,
  reviewFlags,
  diagnosticRuns,
};

/** Names records by their content where it is unique, so a copy under a new id is a duplicate. */
function listRecordKeys(server: ServerState) {
  const getImei = (deviceId) => server.devices.find(({ id }) => id === deviceId).imei;
  return [
    ...server.companies.map(({ name }) => `company ${name}`),
    ...server.vehicles.map(({ companyId, plate }) => `vehicle ${companyId} ${plate}`),
    ...server.devices.map(({ imei }) => `device ${imei}`),
    ...server.appliedItems.map(({ entity, id }) => `${entity} ${id}`),
    ...server.workOrders.flatMap((order) => [
      `order ${order.siteAddress}`,
      ...order.notes.filter(({ kind }) => kind === 'free').map(({ text }) => `note ${text}`),
      ...order.deviceLinks.map(({ deviceId }) => `link ${order.id} ${getImei(deviceId)}`),
      ...order.deviceRemovals.map(({ deviceId }) => `removal ${order.id} ${getImei(deviceId)}`),
      ...order.attachments.filter(({ remoteKey }) => remoteKey).map(({ id }) => `file ${id}`),
      ...order.attachments
        .filter(({ kind }) => kind === 'document' || kind === 'report')
        .map(({ kind, fileName }) => `${kind} ${fileName}`),
    ]),
  ];
}

function hasReviewFlag(server: ServerState, workOrderId: string, ...kinds: string[]) {
  const order = server.workOrders.find(({ id }) => id === workOrderId);
  return order.reviewFlags.some(({ kind }) => kinds.includes(kind));
}

export function assertOrderIsSynced(server, writes: WriteLog, phone: Phone, workOrderId: string) {
  const keys = listRecordKeys(server);
  const unsentKeys = writes
    .listUndeletedInsertions()
    .filter((write) => write.phoneName === phone.name && write.workOrderId === workOrderId)
    .filter(({ key }) => !keys.includes(key));
  const { progress } = server.workOrders.find(({ id }) => id === workOrderId) ?? {};
  expect({ falseSynced: { progress, unsentKeys } }).toEqual({
    falseSynced: { progress: 'completed', unsentKeys: [] },
  });
}

export function assertRecordsArrivedOnce(server: ServerState, writes: WriteLog) {
  const keys = listRecordKeys(server);
  const lost = writes.listUndeletedInsertions().filter(({ key }) => !keys.includes(key));
  const duplicated = keys.filter((key, index) => keys.indexOf(key) !== index);
  // The server ignores, and flags, a deletion that follows a completion or a reassignment.
  const restored = writes.deletions
    .filter(({ key, isConfirmed }) => isConfirmed && keys.includes(key))
    .filter(
      (row) => !hasReviewFlag(server, row.workOrderId, 'work_after_completion', 'reassigned'),
    );
  expect({ lost, duplicated, restored }).toEqual({ lost: [], duplicated: [], restored: [] });
}

/** A field ends with one writer's latest value, unless the rules let the server keep another. */
export async function assertFieldsHoldLatestWrite(server, writes: WriteLog, phones: Phone[]) {
  const conflictLists = phones.map(({ reader }) => reader.select().from(syncConflicts));
  const reassignments = writes.fieldWrites.filter(({ fieldName }) => fieldName === 'assigneeId');
  const headerConflicts = [...(await Promise.all(conflictLists)).flat(), ...reassignments];
  const receivedJson = JSON.stringify(server.appliedItems);

  for (const write of writes.fieldWrites.filter(({ isConfirmed }) => isConfirmed)) {
    const { workOrderId, fieldName, writerName } = write;
    const latestWrites = writes.listLatestWrites(write);
    if (!latestWrites.includes(write)) continue;
    if (writerName !== 'admin') {
      // A crash just after the commit leaves a later write unconfirmed, though it replaced this one.
      const ownValues = latestWrites
        .filter((candidate) => candidate.writerName === writerName)
        .map(({ value }) => value);
      expect(receivedJson).toMatch(new RegExp(`"(${ownValues.join('|')})"`));
    }

    const isServerValueKept =
      fieldName === 'plate'
        ? headerConflicts.some((conflict) => conflict.workOrderId === workOrderId)
        : writerName !== 'admin' && hasReviewFlag(server, workOrderId, 'work_after_completion');
    if (isServerValueKept) continue;
    const order = server.workOrders.find(({ id }) => id === workOrderId);
    const { plate } = server.vehicles.find(({ id }) => id === order.vehicleId);
    const value = { ...order, ...order.stepResults[0]?.values, plate }[fieldName];
    expect(latestWrites).toContainEqual(expect.objectContaining({ value }));
  }
}

export async function assertOutboxIsEmpty({ name, reader }: Phone) {
  expect({ name, outbox: await listPendingItems(reader) }).toEqual({ name, outbox: [] });
  // This count includes queued commands.
  expect(await getSyncSummary(reader)).toMatchObject({ pendingItemCount: 0 });
}

function sortById(rows) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

export async function assertPhoneMatchesServer(server: ServerState, phone: Phone) {
  const { name, reader, login } = phone;
  const orders = server.workOrders.filter(({ assigneeId, completedById }) =>
    [assigneeId, completedById].includes(login.userId),
  );
  const comparisons = [
    ['workOrders', workOrders, orders],
    ...Object.entries({ companies, vehicles, devices }).map(([key, table]) => [
      key,
      table,
      server[key],
    ]),
    ...Object.entries(CHILD_TABLES).map(([key, table]) => [
      key,
      table,
      orders.flatMap((order) => order[key]),
    ]),
  ];
  for (const [key, table, serverRows] of comparisons) {
    const expectedRows = serverRows.map((row) =>
      Object.fromEntries(Object.entries(row).filter(([column]) => column in table)),
    );
    const rows = await reader.select().from(table);
    expect({ name, [key]: sortById(rows) }).toMatchObject({ name, [key]: sortById(expectedRows) });
  }
}
