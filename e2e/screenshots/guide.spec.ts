import { expect, type Page, test } from '@playwright/test';

import { MAX_PHOTO_COUNT } from '@/domain/photos';

import { getButton, getTextField } from '../flows';
import { setDevControls } from '../support';
import { captureState } from './capture';
import { closeSheet, openOrder, signInAsSeededTechnician } from './setup';

async function openStep(page: Page, title: string) {
  await getButton(page, 'All steps').click();
  await page.getByRole('dialog').getByRole('button', { name: title }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test.beforeEach(({ page }) => signInAsSeededTechnician(page));

test('number and photo inputs', async ({ page }) => {
  await setDevControls(page, { isPermissionUndetermined: true, isCameraDenied: true });
  await getButton(page, 'Resume').click();
  await openStep(page, 'Connect the power');
  await captureState(page, 'step', getButton(page, 'Enlarge picture'));
  await getButton(page, 'All steps').click();
  await captureState(page, 'overview', 'All steps');
  await closeSheet(page);
  await getButton(page, 'Enlarge picture').click();
  await captureState(page, 'zoomed-picture', getButton(page, 'Zoom in'));
  await getButton(page, 'Close').click();

  await getTextField(page, 'Supply voltage, key off').fill('1.26');
  await getButton(page, 'Next').click({ force: true });
  await captureState(page, 'number-photo-invalid', 'Add this photo to continue');
  await getTextField(page, 'Supply voltage, key off').fill('12.6');

  await getButton(page, 'Take photo').click();
  await captureState(page, 'camera-explanation', 'Photos prove the work');
  await getButton(page, 'Continue').click();
  await captureState(page, 'camera-denied', 'Camera access is off');
  await getButton(page, 'Choose from gallery').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'number-photo-valid', 'Retake');

  await getButton(page, /^View: /).click();
  await captureState(page, 'photo-preview', 'Delete');
  await getButton(page, 'Delete').click();
  await captureState(page, 'photo-delete', 'Delete this photo?');
});

test('choice, note, check, serial and device inputs', async ({ page }) => {
  await openOrder(page, 'GH-482-KL');
  await getButton(page, 'Start intervention').click();
  const noteField = page.getByRole('textbox', { name: 'Damage' });
  await captureState(page, 'choice-note-empty', noteField);
  await getButton(page, 'Next').click({ force: true });
  await captureState(page, 'choice-invalid', 'Choose one to continue');
  await getButton(page, 'Take photo').click();
  await getTextField(page, 'Odometer').fill('84120');
  await page.getByRole('radio', { name: 'One or more are on' }).click();
  await noteField.fill('Tyre pressure light is on.');
  await expect(getButton(page, 'Retake')).toBeVisible();
  await captureState(page, 'choice-note-valid', noteField);

  await getButton(page, 'Next').click();
  await captureState(page, 'device-serial-empty', 'Tracker serial number');
  await getTextField(page, 'Tracker serial number').fill('11');
  await getButton(page, 'Next').click({ force: true });
  await captureState(page, 'device-serial-invalid', /^A serial number has/);
  await getTextField(page, 'Tracker serial number').fill('1102440000');
  await getButton(page, 'Add device').click();
  await page.getByRole('searchbox').fill('1102447719');
  await getButton(page, /1102447719/).click();
  await captureState(page, 'serial-mismatch', /^The linked tracker has/);
  await getButton(page, 'Use linked serial').click();
  await captureState(page, 'device-serial-valid', 'Tracker serial number');

  await openStep(page, 'Connect the ground');
  await captureState(page, 'check-empty', page.getByRole('checkbox'));
  await getButton(page, 'Next').click({ force: true });
  await captureState(page, 'check-invalid', 'Tick this box to continue');
  await page.getByRole('checkbox').click();
  await captureState(page, 'check-valid', page.getByRole('checkbox', { checked: true }));
  await openStep(page, 'Test the tracker');
  await captureState(page, 'device-test', 'Not run yet');
});

test('photo limit', async ({ page }) => {
  await openOrder(page, 'GH-482-KL');
  for (let index = 0; index < MAX_PHOTO_COUNT; index++) await getButton(page, 'Add photo').click();
  await captureState(page, 'photo-limit', /^An order holds/);
});
