import { test } from '@playwright/test';

import { getButton, openTab } from '../flows';
import { setAirplaneMode } from '../support';
import { captureState } from './capture';
import { closeSheet, holdRequests, signInAsSeededTechnician } from './setup';

test('list, download and sharing', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await openTab(page, 'Reports');
  await captureState(page, 'list', 'Yesterday');

  await getButton(page, 'Share report').first().click();
  await page.getByRole('checkbox').first().click();
  await captureState(page, 'attachments', 'Share 2 files');
  await closeSheet(page);

  const releaseDownload = await holdRequests(page, '/');
  await getButton(page, 'Open report').first().click();
  await captureState(page, 'downloading', 'Downloading');
  releaseDownload();
  await (await page.waitForEvent('popup')).close();

  await setAirplaneMode(page, true);
  await getButton(page, 'Open report').nth(1).click();
  await captureState(page, 'offline', /^The server cannot be reached/);
  await page.getByRole('searchbox').fill('ZZ-999');
  await captureState(page, 'no-match', 'No report matches');
});
