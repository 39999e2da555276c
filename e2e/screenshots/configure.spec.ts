import { expect, test } from '@playwright/test';

import { getButton, getTextField, prepareOrder } from '../flows';
import { setAirplaneMode } from '../support';
import { captureState } from './capture';
import { openOrder, signInAsSeededTechnician } from './setup';

test('no device', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await openOrder(page, 'GH-482-KL');
  await getButton(page, /^Configure/).click();
  await captureState(page, 'no-device', 'No device linked');
});

test('template settings and parameters', async ({ page }) => {
  await prepareOrder(page);
  await getButton(page, /^Configure/).click();
  await captureState(page, 'kit-settings', 'Online');
  await getButton(page, 'Apply kit settings').click();
  await captureState(page, 'acknowledged', /^Acknowledged \d/);
  await getTextField(page, 'Overspeed limit').fill('100');
  await captureState(page, 'old-and-new-value', /^Was /);
  await getTextField(page, 'Reporting interval').fill('0.5');
  await getTextField(page, 'APN').fill('m2m.example.net');
  await captureState(page, 'field-error', /^Enter a whole number/);
  await getTextField(page, 'Reporting interval').fill('60');
  await getButton(page, /^Send \d changes/).click();
  await captureState(page, 'apn-confirmation', 'Change the APN?');
});

test('unanswered command', async ({ page }) => {
  await page.clock.install();
  await prepareOrder(page, { scenario: 'never_acknowledges' });
  await setAirplaneMode(page, true);
  await getButton(page, /^Configure/).click();
  await captureState(page, 'not-read', 'Firmware not read yet');
  await getTextField(page, 'Overspeed limit').fill('100');
  await getButton(page, 'Send 1 change').click();
  await captureState(page, 'queued-offline', 'Queued');
  await setAirplaneMode(page, false);
  await captureState(page, 'sent', /^\d:\d\d left$/);
  await setAirplaneMode(page, true);
  await page.clock.fastForward('03:00');
  await captureState(page, 'failed', 'Failed · Device did not respond');
});

test('old firmware', async ({ page }) => {
  await prepareOrder(page, { scenario: 'old_firmware' });
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Check firmware').click();
  await captureState(page, 'old-firmware', 'Too old for this kit');
  await getButton(page, 'Add override note').click();
  await getTextField(page, 'Override note').fill('The office updates it over the air tonight.');
  await captureState(page, 'override-sheet', 'Keep this firmware?');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureState(page, 'override-note', /^The office updates/);
});
