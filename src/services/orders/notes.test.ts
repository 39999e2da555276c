import { createTestContext } from '@/testing/createTestContext';
import { insertLinkedDevice, insertOrder, listOutboxItems } from '@/testing/insertRecords';

import { addNote, deleteNote, overrideFirmware } from './notes';
import { readWorkOrder } from './orderDetail';

let context;
let workOrderId;
let override;
beforeEach(async () => {
  context = await createTestContext();
  const device = await insertLinkedDevice(context, await insertOrder(context));
  workOrderId = device.workOrderId;
  override = { workOrderId, deviceId: device.id, text: 'Approved by support' };
});

async function deleteFirstNote() {
  const [note] = (await readWorkOrder(context, workOrderId)).notes;
  await deleteNote(context, { workOrderId, noteId: note.id });
}

test('enqueues a note and its deletion', async () => {
  await addNote(context, { workOrderId, text: ' Keys at the gate ' });

  await deleteFirstNote();

  expect(await listOutboxItems(context)).toMatchObject([
    { op: 'upsert', payload: { kind: 'free', text: 'Keys at the gate' } },
    { op: 'delete', payload: { workOrderId } },
  ]);
});

test('attaches a firmware override to its device', async () => {
  await overrideFirmware(context, override);

  const [device] = (await readWorkOrder(context, workOrderId)).devices;
  expect(device.firmwareOverride.text).toBe('Approved by support');
});

test('refuses a blank firmware override', async () => {
  await expect(overrideFirmware(context, { ...override, text: ' ' })).rejects.toMatchObject({
    code: 'text_required',
  });
});

test('refuses a firmware override by a self-installer', async () => {
  context.user.role = 'self_installer';

  await expect(overrideFirmware(context, override)).rejects.toMatchObject({
    code: 'technician_only',
  });
});

test('refuses to delete a firmware override', async () => {
  await overrideFirmware(context, override);

  await expect(deleteFirstNote()).rejects.toMatchObject({ code: 'record_not_found' });
});
