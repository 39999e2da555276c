import { type Page, test } from '@playwright/test';

import { getButton, getTextField, goBack, OBD_TEMPLATE_NAME } from '../flows';
import { setAirplaneMode } from '../support';
import { captureState } from './capture';
import {
  closeSheet,
  editNextPull,
  holdRequests,
  openOrder,
  signInAsSeededTechnician,
  triggerSync,
} from './setup';

async function pickFile(page: Page, name: string, mimeType: string, sizeBytes: number) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, /^Pick a file/).click();
  await (await chooser).setFiles({ name, mimeType, buffer: Buffer.alloc(sizeBytes) });
}

test.beforeEach(({ page }) => signInAsSeededTechnician(page));

test('open order', async ({ page }) => {
  await openOrder(page, 'GH-482-KL');
  await captureState(page, 'open', 'Start intervention');
  await captureState(page, 'export-disabled', 'No notes yet');

  await getButton(page, 'Add note').click();
  await getTextField(page, 'Note').fill('The fuse box cover was already cracked.');
  await captureState(page, 'add-note', getButton(page, 'Save'));
  await getButton(page, 'Save').click();

  await getButton(page, 'Attach document').click();
  await captureState(page, 'attach-document', 'From your office');
  await pickFile(page, 'rounds.csv', 'text/csv', 100);
  await captureState(page, 'document-wrong-type', /^Only PDF and image/);
  await pickFile(page, 'scan.pdf', 'application/pdf', 27_000_000);
  await captureState(page, 'document-too-large', /^This file is too large/);
  await closeSheet(page);

  await getButton(page, /^Correct vehicle/).click();
  await captureState(page, 'correct-vehicle', 'Correct the vehicle');
});

test('order in progress', async ({ page }) => {
  await openOrder(page, 'EL-561-NG');
  await captureState(page, 'in-progress', 'Resume intervention');
  await getButton(page, /^Teltonika FMB130/).click();
  await captureState(page, 'device-sheet', 'Remove from this order');
  await closeSheet(page);

  await editNextPull(page, ({ workOrders, templates }) => {
    const order = workOrders.find(({ progress }) => progress === 'in_progress');
    order.templateId = templates.find(({ name }) => name === OBD_TEMPLATE_NAME).id;
    order.vehicleId = workOrders.find(({ progress }) => progress === 'open').vehicleId;
  });
  await triggerSync(page);
  await captureState(page, 'overwritten-fields', 'Your office changed this order');
  await getButton(page, 'Dismiss').click();

  await editNextPull(page, ({ workOrders }) => {
    const order = workOrders.find(({ progress }) => progress === 'in_progress');
    order.cancelledAt = new Date().toISOString();
  });
  await triggerSync(page);
  await captureState(page, 'cancelled', 'Your office cancelled this order.');
  await goBack(page);
  await captureState(page, 'cancelled-notice', /was cancelled/);
});

test('synced order', async ({ page }) => {
  await openOrder(page, 'DK-640-PA');
  await captureState(page, 'read-only', 'Intervention finished');
  await captureState(page, 'photos-and-notes', /^The fridge unit ran/);
  await holdRequests(page, '/media');
  await getButton(page, /Tap to download/).click();
  await captureState(page, 'document-downloading', /Downloading…/);

  await editNextPull(page, ({ workOrders }) => {
    for (const handover of workOrders.flatMap((order) => order.handovers)) {
      Object.assign(handover, { status: 'failed', errorCode: 'no_response' });
    }
  });
  await triggerSync(page);
  await captureState(page, 'handover-failed', 'Handover failed');
});

test('photo that is not on the phone', async ({ page }) => {
  await setAirplaneMode(page, true);
  await openOrder(page, 'BN-774-QD');
  await captureState(page, 'photos-offline', getButton(page, /^View: /));
  await getButton(page, /^View: /)
    .first()
    .click();
  await captureState(page, 'photo-error', 'This did not load');
});
