import { test } from '@playwright/test';

import testData from '../../dev/test-data.json';
import { getButton, getTextField, goBack, openTab } from '../flows';
import { setAirplaneMode, setDevControls } from '../support';
import { captureState } from './capture';
import { closeSheet, holdRequests, openOrder, signInAsSeededTechnician } from './setup';

test.beforeEach(({ page }) => signInAsSeededTechnician(page));

test('tab and details', async ({ page }) => {
  await openTab(page, 'Devices');
  await captureState(page, 'tab', /^\d+ devices$/);
  await page.getByRole('searchbox').fill('DK-640');
  await getButton(page, /On DK-640-PA/).click();
  await captureState(page, 'details', 'Serial number');
});

test('adding a device', async ({ page }) => {
  await openOrder(page, 'GH-482-KL');
  await getButton(page, 'Add device').click();
  const searchField = page.getByRole('searchbox');
  const releaseSearch = await holdRequests(page, '/devices');
  await searchField.fill('4182');
  await captureState(page, 'local-results', 'Searching the server…');
  await searchField.fill('77777');
  await captureState(page, 'loading', page.getByRole('progressbar', { name: 'Loading' }));
  releaseSearch();
  await captureState(page, 'no-match', 'No device matches');
  await searchField.fill('490154203237510');
  await captureState(page, 'imei-error', /^Invalid check digit/);

  await setAirplaneMode(page, true);
  await searchField.fill('4182');
  await captureState(page, 'offline', '3 matches');
  await getButton(page, /On FT-907-RS/).click();
  await captureState(page, 'relink', 'Move this tracker?');
  await closeSheet(page);
  await searchField.fill('1109930877');
  await getButton(page, /1109930877/).click();
  await captureState(page, 'not-in-kit', 'Link anyway');
  await closeSheet(page);

  await searchField.fill('490154203237518');
  await captureState(page, 'unknown-imei', 'Valid IMEI');
  await getButton(page, 'Add this device').click();
  await captureState(page, 'new', 'Link device');
  await getTextField(page, 'IMEI').fill('4901542');
  await getButton(page, 'Link device').click();
  await captureState(page, 'new-errors', /^An IMEI has exactly/);
});

test('scanner', async ({ page }) => {
  await openTab(page, 'Devices');
  await setDevControls(page, { isPermissionUndetermined: true, labelImei: '3520930864' });
  await getButton(page, 'Scan IMEI').click();
  await captureState(page, 'scanner-explanation', 'Scan instead of typing');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Turn torch on').click();
  await captureState(page, 'scanner-aiming', getButton(page, 'Turn torch off'));
  await getButton(page, 'Read text').click();
  await captureState(page, 'scanner-nothing-read', /^No number was found/);
  await setDevControls(page, { labelImei: testData.spareImeis.slice(0, 2).join(' IMEI: ') });
  await captureState(page, 'scanner-candidates', '2 numbers found');
  await goBack(page);

  await setDevControls(page, { isCameraDenied: true });
  await getButton(page, 'Scan IMEI').click();
  await captureState(page, 'scanner-denied', 'Camera access is off');
});
