import { expect, test } from '@playwright/test';

import {
  fetchServerRecords,
  followGuide,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  OBD_TEMPLATE_NAME,
  prepareOrder,
  runDiagnostics,
  signAndComplete,
} from './flows';
import { drawSignature } from './support';
import testData from '../dev/test-data.json';

const COMMAND_TIMEOUT_MS = 120_000;
const INPUT_TEST_TIMEOUT_MS = 90_000;

test('check 5: 3 satellites fail the GPS row and block Complete', async ({ page }) => {
  const { template } = await prepareOrder(page, { scenario: 'three_satellites' });

  await runDiagnostics(page);
  await expect(page.getByRole('group', { name: /GPS fix failed · 3 satellites/ })).toBeVisible();

  await goBack(page);
  await followGuide(page, template, { skipDiagnostics: true });
  await getButton(page, 'Tap to sign').click();
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
  await expect(getButton(page, 'Sign again')).toBeVisible();
  await expect(getVisibleText(page, 'Diagnostics failed')).toBeVisible();
  await expect(getButton(page, 'Complete intervention')).toBeDisabled();
});

test('check 6: passing diagnostics allow completion, with the location', async ({ page }) => {
  const { login, template } = await prepareOrder(page);

  await followGuide(page, template);
  await signAndComplete(page);

  await expect(getVisibleText(page, 'Location saved')).toBeVisible();
  await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  const { latitude: completedLat, longitude: completedLng } = testData.location;
  const { workOrders } = await fetchServerRecords(login);
  expect(workOrders).toMatchObject([{ progress: 'completed', completedLat, completedLng }]);
});

test('check 9: an unacknowledged command fails after 120 s', async ({ page }) => {
  test.slow();
  await prepareOrder(page, { scenario: 'never_acknowledges' });
  await getButton(page, /^Configure/).click();
  await getTextField(page, 'Overspeed limit').fill('100');

  const sentAtMs = Date.now();
  await getButton(page, 'Send 1 change').click();

  const failure = getVisibleText(page, 'Failed · Device did not respond');
  await expect(failure).toBeVisible({ timeout: COMMAND_TIMEOUT_MS + 30_000 });
  expect(Date.now() - sentAtMs).toBeGreaterThanOrEqual(COMMAND_TIMEOUT_MS);
});

test('the tracker acknowledges the template settings', async ({ page }) => {
  const { template } = await prepareOrder(page);
  await getButton(page, /Kit settings not sent yet/).click();

  await getButton(page, 'Apply kit settings').click();

  await expect(getVisibleText(page, /^Acknowledged \d/)).toBeVisible();
  const expectedInterval = String(template.recommendedParameters.reportingIntervalSeconds);
  await expect(getTextField(page, 'Reporting interval')).toHaveValue(expectedInterval);
  await goBack(page);
  await expect(getButton(page, /Kit settings applied/)).toBeVisible();
});

test('an ignition wire on a constant feed fails with its remediation', async ({ page }) => {
  test.slow();
  await prepareOrder(page, { scenario: 'ignition_stuck_on' });

  await runDiagnostics(page);

  await expect(getVisibleText(page, 'Turn the key off, then on, then off')).toBeVisible();
  const row = page.getByRole('group', { name: /Ignition wire failed · Stayed on/ });
  await expect(row).toBeVisible({ timeout: INPUT_TEST_TIMEOUT_MS + 30_000 });
  await expect(getVisibleText(page, /probably on a constant feed/)).toBeVisible();
});

test('a tracker that never connected gets its set-up SMS', async ({ page }) => {
  await prepareOrder(page, { scenario: 'factory_fresh' });
  await runDiagnostics(page);
  await expect(getVisibleText(page, 'Never connected')).toBeVisible();
  let alertText = '';
  page.on('dialog', (dialog) => {
    alertText = dialog.message();
    return dialog.dismiss();
  });

  await getButton(page, 'Send set-up SMS').click();
  await getTextField(page, 'SIM phone number').fill('+44 7700 900123');
  await getTextField(page, 'APN').fill('iot.example');
  await getButton(page, 'Open SMS').click();

  await expect.poll(() => alertText).toContain('+447700900123:\n  setparam 2001:iot.example;2004:');
});

test('a synced order shows the handover to the fleet platform', async ({ page }) => {
  const { template } = await prepareOrder(page, {
    templateName: OBD_TEMPLATE_NAME,
    companyName: 'Polar Fresh Transport',
  });
  await followGuide(page, template);
  await signAndComplete(page);

  await getButton(page, 'View order').click();

  await expect(getVisibleText(page, 'Handed over')).toBeVisible();
});
