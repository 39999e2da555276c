import { expect, test } from '@playwright/test';

import {
  getButton,
  getVisibleText,
  goBack,
  OBD_TEMPLATE_NAME,
  prepareOrder,
  runDiagnostics,
} from '../flows';
import { setAirplaneMode, setTrackerScenario } from '../support';
import { captureState } from './capture';
import { holdRequests } from './setup';

test('from not run to expired and stale', async ({ page }) => {
  await page.clock.install();
  await prepareOrder(page);
  await getButton(page, /^Diagnostics/).click();
  await captureState(page, 'not-run', 'What is checked');
  await setAirplaneMode(page, true);
  await captureState(page, 'offline', /^Diagnostics need network/);
  await setAirplaneMode(page, false);

  const releaseInputTest = await holdRequests(page, '/input-tests/');
  const releaseRun = await holdRequests(page, '/diagnostics');
  await getButton(page, 'Run').click();
  await captureState(page, 'ignition-test', /^Now turn the key/);
  releaseInputTest();
  await page.waitForRequest('**/diagnostics', { timeout: 45_000 });
  await captureState(page, 'running', 'Running');
  releaseRun();
  await captureState(page, 'passed', 'All checks passed');

  await page.clock.fastForward('31:00');
  await captureState(page, 'expired', 'Result expired');
  await goBack(page);
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Calibrate accelerometer').click();
  await expect(getVisibleText(page, /^Acknowledged \d/)).toBeVisible();
  await goBack(page);
  await getButton(page, /^Diagnostics/).click();
  await captureState(page, 'stale', 'Needs a new run');
});

test('failed checks and warnings', async ({ page }) => {
  const { imei } = await prepareOrder(page, {
    templateName: OBD_TEMPLATE_NAME,
    scenario: 'three_satellites',
  });
  await runDiagnostics(page);
  await captureState(page, 'failed', '1 check failed');
  await setTrackerScenario(imei, 'wrong_vehicle');
  await getButton(page, 'Retry').click();
  await captureState(page, 'wrong-vehicle', 'This may be the wrong vehicle');
});

test('tracker asleep', async ({ page }) => {
  await prepareOrder(page, { scenario: 'asleep' });
  await runDiagnostics(page);
  await captureState(page, 'asleep', 'Probably asleep');
  await goBack(page);
  await getButton(page, /^Configure/).click();
  await captureState(page, 'asleep-configure', 'Send set-up SMS');
});

test('tracker never seen', async ({ page }) => {
  await prepareOrder(page, { scenario: 'factory_fresh' });
  await runDiagnostics(page);
  await captureState(page, 'never-seen', 'Never connected');
  await getButton(page, 'Send set-up SMS').click();
  await captureState(page, 'setup-sms', 'Set-up SMS');
});
