import { ApiError } from '@/api/errors';
import { deleteAttachment } from '@/services/attachments/attachmentStore';
import { attachPickedDocument } from '@/services/attachments/documents';
import { addPhoto } from '@/services/attachments/photos';
import { enqueueCommands } from '@/services/commands/enqueueCommands';
import { completeOrder } from '@/services/completion/completeOrder';
import { saveCustomerContact, saveSignature } from '@/services/completion/draft';
import { getDeviceDiagnosticsState } from '@/services/completion/evidence';
import { recordFailedVisit } from '@/services/completion/failedVisit';
import { signOffOrder, withdrawSignOff } from '@/services/completion/signOff';
import type { ServiceContext } from '@/services/context';
import { createDevice } from '@/services/devices/createDevice';
import { linkDevice, unlinkDevice } from '@/services/devices/deviceLinks';
import { removeDevice, undoRemoval } from '@/services/devices/deviceRemovals';
import { runDiagnostics } from '@/services/diagnostics/runDiagnostics';
import { correctOrderVehicle } from '@/services/orders/correctVehicle';
import { createOrder } from '@/services/orders/createOrder';
import { addNote, deleteNote } from '@/services/orders/notes';
import { type OrderDetail, readWorkOrder } from '@/services/orders/orderDetail';
import { saveStepResult } from '@/services/orders/steps';
import { requireRecord } from '@/services/recordError';
import { buildVehicleInput } from '@/testing/createSyncFixture';
import { listOutboxItems } from '@/testing/insertRecords';

import { IMEIS } from './admin';
import type { Simulation } from './Simulation';

const STEP_ID = 'mount';

/** `tag` is unique to the action, so a text or a file that contains it must arrive exactly once. */
export interface UserActionInput extends Pick<Simulation, 'random' | 'writes' | 'fixtures'> {
  context: ServiceContext;
  phoneName: string;
  tag: string;
  workOrderId: string;
  detail: OrderDetail;
}

function recordInsertion({ writes, phoneName, workOrderId }: UserActionInput, key: string) {
  writes.recordInsertion({ key, phoneName, workOrderId });
}

/** For an item whose content is not unique, because it can repeat the contact of a sign-off. */
async function recordQueuedItem(input: UserActionInput, entity: string) {
  const items = await listOutboxItems(input.context);
  const item = items.findLast((row) => row.entity === entity && row.entityId === input.workOrderId);
  recordInsertion(input, `${entity} ${item?.id}`);
}

/** A pull can remove a reassigned order in the middle of an action. */
async function readOrder({ context, workOrderId }: UserActionInput) {
  return requireRecord(await readWorkOrder(context, workOrderId), `Work order ${workOrderId}`);
}

export async function createNewOrder(input: UserActionInput) {
  const { context, random, fixtures, writes, phoneName, tag } = input;
  const isNewCompany = random.drawBoolean(0.3);
  // Both phones can create the same vehicle.
  const plate = random.drawItem(['AB-1', 'AB-2']);
  await createOrder(context, {
    company: isNewCompany ? { name: tag } : { id: fixtures.companyId },
    carrier: null,
    vehicle: buildVehicleInput(plate),
    templateId: fixtures.templateId,
    scheduledAt: null,
    siteAddress: tag,
    instructions: '',
  });
  writes.recordInsertion({ key: `order ${tag}`, phoneName });
  if (isNewCompany) writes.recordInsertion({ key: `company ${tag}`, phoneName });
}

function correctPlate({ context, writes, phoneName, workOrderId, tag }: UserActionInput) {
  return writes.recordFieldWrite(
    { workOrderId, fieldName: 'plate', value: tag, writerName: phoneName },
    correctOrderVehicle(context, { workOrderId, vehicle: buildVehicleInput(tag) }),
  );
}

function enterValue(
  { context, random, writes, phoneName, workOrderId, tag }: UserActionInput,
  fieldName = random.drawItem(['position', 'remark']),
) {
  return writes.recordFieldWrite(
    { workOrderId, fieldName, value: tag, writerName: phoneName },
    saveStepResult(context, { workOrderId, stepId: STEP_ID, values: { [fieldName]: tag } }),
  );
}

async function writeNote(input: UserActionInput) {
  await addNote(input.context, { workOrderId: input.workOrderId, text: input.tag });
  recordInsertion(input, `note ${input.tag}`);
}

async function removeNote({ context, writes, workOrderId, detail }: UserActionInput) {
  const note = detail.notes.findLast(({ kind }) => kind === 'free');
  if (!note) return;
  const deletion = deleteNote(context, { workOrderId, noteId: note.id });
  await writes.recordDeletion(workOrderId, `note ${note.text}`, deletion);
}

/** Replaces the step's photo, if it has one. */
async function takePhoto(input: UserActionInput) {
  const { context, writes, workOrderId, detail } = input;
  const replacedAttachmentId = detail.photos.at(-1)?.id ?? null;
  const target = { workOrderId, stepId: STEP_ID, requirementId: 'photo', replacedAttachmentId };
  const capture = addPhoto(context, { ...target, source: 'camera' });
  const id = await writes.recordDeletion(workOrderId, `file ${replacedAttachmentId}`, capture);
  recordInsertion(input, `file ${id}`);
}

async function attachDocument(input: UserActionInput) {
  const { context, workOrderId, tag } = input;
  const { fake } = context.platform;
  fake.pickedDocument = fake.createTemporaryFile(tag, 'application/pdf', `%PDF-1.7 ${tag}`);
  recordInsertion(input, `file ${await attachPickedDocument(context, { workOrderId })}`);
}

async function removeAttachment({ context, writes, workOrderId, detail }: UserActionInput) {
  const attachmentId = [...detail.photos, ...detail.documents].at(-1)?.id;
  if (!attachmentId) return;
  const deletion = deleteAttachment(context, { workOrderId, attachmentId });
  await writes.recordDeletion(workOrderId, `file ${attachmentId}`, deletion);
}

async function addTracker(input: UserActionInput) {
  const { context, random, workOrderId } = input;
  const imei = random.drawItem(IMEIS);
  const device = await createDevice(context, { imei, serial: imei, model: 'Teltonika FMB130' });
  await linkDevice(context, { workOrderId, deviceId: device.id, isRelinkConfirmed: true });
  recordInsertion(input, `link ${workOrderId} ${imei}`);
}

async function unlinkTracker({ context, writes, workOrderId, detail }: UserActionInput) {
  const [device] = detail.devices;
  if (!device) return;
  // The tracker can be linked again, so its absence is never asserted.
  const key = `link ${workOrderId} ${device.imei}`;
  writes.deletions.push({ workOrderId, key, isConfirmed: false });
  await unlinkDevice(context, { workOrderId, deviceId: device.id });
}

async function removeTracker(input: UserActionInput) {
  const { context, random, workOrderId } = input;
  const imei = random.drawItem(IMEIS);
  const device = await createDevice(context, { imei, serial: imei, model: 'Teltonika FMB130' });
  await removeDevice(context, { workOrderId, deviceId: device.id, disposition: 'van_stock' });
  recordInsertion(input, `removal ${workOrderId} ${imei}`);
}

async function undoTrackerRemoval({ context, writes, workOrderId, detail }: UserActionInput) {
  const device = detail.removedDevices[0]?.device;
  if (!device) return;
  writes.deletions.push({
    workOrderId,
    key: `removal ${workOrderId} ${device.imei}`,
    isConfirmed: false,
  });
  await undoRemoval(context, { workOrderId, deviceId: device.id });
}

async function failVisit(input: UserActionInput) {
  const { context, random, workOrderId, tag } = input;
  const keepsDevices = random.drawBoolean(0.5);
  await recordFailedVisit(context, {
    workOrderId,
    reason: 'other',
    note: tag,
    keepsDevices,
    position: null,
  });
  await recordQueuedItem(input, 'completion');
}

async function sendCommand({ context, workOrderId, detail }: UserActionInput) {
  const actions = [{ kind: 'firmware_check', payload: {} }];
  for (const { deviceLinkId } of detail.devices) {
    await enqueueCommands(context, { workOrderId, deviceLinkId, actions });
  }
}

async function testTrackers(input: UserActionInput) {
  const { context, workOrderId } = input;
  if ((await readOrder(input)).devices.length === 0) await addTracker(input);
  const detail = await readOrder(input);
  for (const device of detail.devices) {
    if (getDeviceDiagnosticsState(detail, device, context.clock.now()) === 'passed') continue;
    await runDiagnostics(context, { workOrderId, deviceLinkId: device.deviceLinkId });
  }
}

async function fillAndSign(input: UserActionInput) {
  const { context, writes, workOrderId, tag } = input;
  await enterValue(input, 'position');
  await saveStepResult(context, { workOrderId, stepId: STEP_ID, values: {}, isConfirmed: true });
  const detail = await readOrder(input);
  if (detail.photos.length === 0) await takePhoto({ ...input, detail });

  const image = context.platform.fake.createSignature();
  const signing = saveSignature(context, { workOrderId, image });
  await writes.recordDeletion(workOrderId, `file ${detail.signature?.id}`, signing);
  recordInsertion(input, `file ${(await readOrder(input)).signature.id}`);
  const contact = { customerContactName: tag, customerContactPhone: '' };
  await saveCustomerContact(context, { workOrderId, ...contact });
}

async function signOff(input: UserActionInput) {
  const { context, workOrderId, detail } = input;
  if (detail.devices.length === 0) await addTracker(input);
  await fillAndSign(input);
  await signOffOrder(context, { workOrderId, position: null, ignitionReading: null });
  await recordQueuedItem(input, 'signOff');
}

function reopenOrder({ context, writes, workOrderId, detail }: UserActionInput) {
  const withdrawal = withdrawSignOff(context, workOrderId);
  return writes.recordDeletion(workOrderId, `file ${detail.signature?.id}`, withdrawal);
}

async function finishOrder(input: UserActionInput) {
  const { context, workOrderId } = input;
  // The user taps Retry once.
  await testTrackers(input).catch((error) =>
    error instanceof ApiError ? testTrackers(input) : Promise.reject(error),
  );
  if (input.detail.order.signOff === null) await fillAndSign(input);
  await completeOrder(context, { workOrderId, position: context.platform.fake.position });
  await recordQueuedItem(input, 'completion');
}

export const USER_ACTIONS = [
  [2, createNewOrder],
  [2, correctPlate],
  [6, enterValue],
  [3, writeNote],
  [2, removeNote],
  [4, takePhoto],
  [2, attachDocument],
  [2, removeAttachment],
  [2, addTracker],
  [2, unlinkTracker],
  [2, removeTracker],
  [1, undoTrackerRemoval],
  [1, failVisit],
  [2, signOff],
  [1, reopenOrder],
  [1, sendCommand],
  [1, testTrackers],
  [6, finishOrder],
];
