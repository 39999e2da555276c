import { expect, test } from '@playwright/test';

import {
  fetchServerRecords,
  followGuide,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  prepareOrder,
  runDiagnostics,
  signAndComplete,
} from './flows';
import { drawSignature } from './support';
import testData from '../dev/test-data.json';

const COMMAND_TIMEOUT_MS = 120_000;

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
