import { DIAGNOSTICS_VALIDITY_MS } from '@/domain/diagnosticsState';
import { createTestContext } from '@/testing/createTestContext';
import {
  insertCommand,
  insertDiagnosticRun,
  insertLinkedDevice,
  insertOrder,
  listOutboxItems,
} from '@/testing/insertRecords';

import { completeOrder } from './completeOrder';
import { saveCustomerContact, saveSignature, saveUnsignedReason } from './draft';
import { readWorkOrder } from '../orders/orderDetail';

const POSITION = { latitude: 45.764, longitude: 4.8357, accuracyMeters: 8 };
const HOUR_MS = 3_600_000;

let context;
let device;
let run;
let workOrderId;
beforeEach(async () => {
  context = await createTestContext();
  device = await insertLinkedDevice(context, await insertOrder(context));
  run = await insertDiagnosticRun(context, device);
  workOrderId = device.workOrderId;
  await signOrder();
});

function signOrder() {
  return saveSignature(context, { workOrderId, image: context.platform.fake.createSignature() });
}

async function completeAndReadOrder(position = POSITION) {
  await completeOrder(context, { workOrderId, position });
  return readWorkOrder(context, workOrderId);
}

test("records the location, the user and the company's contact", async () => {
  expect((await completeAndReadOrder()).order).toMatchObject({
    progress: 'completed',
    completedLat: 45.764,
    completedLng: 4.8357,
    completedById: context.user.id,
    customerContactName: 'Dana Reyes',
  });
});

test('enqueues the completion with the evidence that it relied on', async () => {
  const { signature } = await completeAndReadOrder();

  expect((await listOutboxItems(context)).at(-1)).toMatchObject({
    entity: 'completion',
    payload: {
      signatureMediaId: signature.id,
      vehicleId: device.vehicleId,
      deviceLinkIds: [device.deviceLinkId],
      diagnosticRunIds: [run.id],
    },
  });
});

test('completes without a location', async () => {
  expect((await completeAndReadOrder(null)).order).toMatchObject({
    progress: 'completed',
    completedLat: null,
  });
});

test('prefers the typed contact', async () => {
  await saveCustomerContact(context, {
    workOrderId,
    customerContactName: ' Sam Okoro ',
    customerContactPhone: '',
  });

  expect((await completeAndReadOrder()).order).toMatchObject({
    customerContactName: 'Sam Okoro',
    customerContactPhone: null,
  });
});

test('replaces the signature with the reason why nobody signed', async () => {
  await saveUnsignedReason(context, { workOrderId, reason: 'Depot closed' });

  expect((await completeAndReadOrder()).order).toMatchObject({
    signatureMediaId: null,
    unsignedReason: 'Depot closed',
  });
});

test('drops the reason once somebody signs', async () => {
  await saveUnsignedReason(context, { workOrderId, reason: 'Depot closed' });
  await signOrder();

  expect((await completeAndReadOrder()).order.unsignedReason).toBeNull();
});

test('keeps only the latest signature', async () => {
  await signOrder();

  expect((await completeAndReadOrder()).attachments).toHaveLength(1);
});

test('refuses expired diagnostics', async () => {
  await context.clock.advanceTime(DIAGNOSTICS_VALIDITY_MS);

  await expect(completeAndReadOrder()).rejects.toThrow('diagnostics_expired');
});

test('refuses diagnostics that an APN change made stale', async () => {
  const payload = { parameter: 'apn', value: 'm2m.example' };
  await insertCommand(context, device, {
    kind: 'set_param',
    payload,
    finishedAt: '2026-03-02T09:00:01Z',
  });

  await expect(completeAndReadOrder()).rejects.toThrow('diagnostics_stale');
});

test.each([-5, 5])('derives completedAt from a phone clock that is %d hours off', async (hours) => {
  const ranAt = '2026-03-02T10:00:00.000Z';
  await insertDiagnosticRun(context, device, { ranAt, clockOffsetMs: -hours * HOUR_MS });
  context.clock.setTime(new Date(Date.parse(ranAt) + hours * HOUR_MS + 60_000));

  expect((await completeAndReadOrder()).order.completedAt).toBe('2026-03-02T10:01:00.000Z');
});

test('refuses while a command is queued', async () => {
  await insertCommand(context, device, { status: 'queued' });

  await expect(completeAndReadOrder()).rejects.toMatchObject({ code: 'commands_pending' });
});

test('refuses a second completion', async () => {
  await completeAndReadOrder();

  await expect(completeAndReadOrder()).rejects.toMatchObject({ code: 'order_read_only' });
});
