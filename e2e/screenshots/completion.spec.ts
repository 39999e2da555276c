import { expect, test } from '@playwright/test';

import {
  followGuide,
  getButton,
  getTextField,
  goBack,
  OBD_TEMPLATE_NAME,
  openTab,
  prepareOrder,
} from '../flows';
import { drawSignature, setAirplaneMode, setDevControls } from '../support';
import { captureState } from './capture';
import { holdRequests, openOrder, signInAsSeededTechnician } from './setup';

test('blockers', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await setDevControls(page, { isPermissionUndetermined: true });
  await openOrder(page, 'GH-482-KL');
  await getButton(page, /^Complete/).click();
  await getTextField(page, 'Contact name').clear();
  await getButton(page, 'Complete intervention').click({ force: true });
  await captureState(page, 'blockers', 'No device linked');
  await captureState(page, 'customer-missing', /^Get a signature/);
});

test('tracker blockers', async ({ page }) => {
  await prepareOrder(page);
  await setAirplaneMode(page, true);
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Check firmware').click();
  await goBack(page);
  await getButton(page, /^Complete/).click();
  await captureState(page, 'tracker-blockers', 'Cancel queued commands');
});

test('signed, with a location', async ({ page }) => {
  const { template } = await prepareOrder(page, { templateName: OBD_TEMPLATE_NAME });
  await followGuide(page, template);
  await getButton(page, 'Tap to sign').click();
  await drawSignature(page);
  await captureState(page, 'signature-pad', 'Save signature');
  await getButton(page, 'Save signature').click();
  await expect(getButton(page, 'Sign again')).toBeVisible();
  await captureState(page, 'ready', 'Location found');

  const releasePush = await holdRequests(page, '/sync/push');
  await getButton(page, 'Complete intervention').click();
  await captureState(page, 'confirmation-uploading', 'Uploading');
  releasePush();
  await captureState(page, 'confirmation', 'Report ready');
});

test('unsigned and offline, without a location', async ({ page }) => {
  const { template } = await prepareOrder(page, { templateName: OBD_TEMPLATE_NAME });
  await setDevControls(page, { isLocationDenied: true });
  await holdRequests(page, '/media');
  await page.route('**/media', (route) => route.continue(), { times: 1 });
  await followGuide(page, template);
  await setAirplaneMode(page, true);
  await getButton(page, 'Nobody to sign').click();
  await page.getByRole('radio', { name: 'Nobody on site' }).click();
  await captureState(page, 'nobody-to-sign', 'Save reason');
  await getButton(page, 'Save reason').click();
  await expect(getButton(page, 'Sign instead')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'location-denied', 'Location is off');

  await getButton(page, 'Complete intervention').click();
  await captureState(page, 'confirmation-offline', 'Saved on this phone');
  await getButton(page, 'View order').click();
  await captureState(page, 'order-without-location', 'No location');
  await goBack(page);
  await captureState(page, 'waiting-to-sync', /Waiting to sync/);
  await openTab(page, 'Reports');
  await setAirplaneMode(page, false);
  await captureState(page, 'report-uploading', /^Uploading file/);
  await getButton(page, /Uploading file/).click();
  await captureState(page, 'sync-uploading', 'Uploading');
});
