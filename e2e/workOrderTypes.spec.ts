import { expect, type Page, test } from '@playwright/test';

import {
  addSignature,
  createOrderOfType,
  createOrder,
  CUSTOM_OVERSPEED_TEXT,
  enterIgnitionReading,
  fetchServerRecords,
  fetchTemplate,
  followGuide,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  installTracker,
  linkNewDevice,
  NOTE_TEXT,
  openAdmin,
  openAdminOrder,
  passDiagnostics,
  prepareOrder,
  selectChip,
  signAndComplete,
  signInAsNewTechnician,
  signInToAdmin,
} from './flows';
import { createImei, readOpenedPdfText, setAirplaneMode } from './support';

async function readReportText(page: Page) {
  await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  return (await readOpenedPdfText(getButton(page, 'Open report'))).replace(/\s+/g, ' ');
}

async function copyOldSettingsAndTest(page: Page) {
  await getButton(page, /^Configure/).click();
  await expect(getVisibleText(page, CUSTOM_OVERSPEED_TEXT)).toBeVisible();
  await getButton(page, 'Use these settings').click();
  await getButton(page, 'Send 1 change').click();
  await expect(getVisibleText(page, /^Acknowledged \d/)).toHaveCount(2);
  await expect(getTextField(page, 'Overspeed limit')).toHaveValue('87');
  await goBack(page);
  await passDiagnostics(page);
  await getButton(page, 'Continue').click();
}

test('swap', async ({ page }) => {
  const { login, plate, imei: oldImei } = await installTracker(page);
  const newImei = createImei();
  await createOrderOfType(page, plate, 'Swap');

  await followGuide(page, await fetchTemplate(login, 'Hardwired tracker swap'), {
    actionsByStepId: {
      'remove-tracker': () => selectChip(page, 'Return as faulty'),
      'identify-tracker': () => linkNewDevice(page, newImei),
      'test-tracker': copyOldSettingsAndTest,
    },
  });
  await signAndComplete(page);

  expect(await readReportText(page)).toMatch(
    new RegExp(
      `Swap certificate.*Equipment fitted.*${newImei}.*Equipment removed.*${oldImei}.*Returned as faulty`,
    ),
  );
});

test('removal', async ({ page }) => {
  const { login, plate, imei } = await installTracker(page);
  await setAirplaneMode(page, true);
  await createOrderOfType(page, plate, 'Removal');

  await followGuide(page, await fetchTemplate(login, 'Tracker removal'), {
    actionsByStepId: { 'remove-tracker': () => selectChip(page, 'Left with customer') },
  });
  await signAndComplete(page);
  await setAirplaneMode(page, false);

  expect(await readReportText(page)).toMatch(
    new RegExp(`Removal certificate.*${imei}.*Left with the customer`),
  );
  const { devices } = await fetchServerRecords(login);
  expect(devices).toContainEqual(expect.objectContaining({ imei, vehicleId: null }));
});

test('repair', async ({ page }) => {
  const { login, plate, imei } = await installTracker(page);
  await createOrderOfType(page, plate, 'Repair');
  await expect(getVisibleText(page, NOTE_TEXT)).toBeVisible();

  await followGuide(page, await fetchTemplate(login, 'Hardwired tracker repair'));
  await signAndComplete(page);

  expect(await readReportText(page)).toMatch(new RegExp(`Repaired and tested.*${imei}`));
});

test('could not complete', async ({ browser, page }) => {
  const plate = `NC-${createImei().slice(-6)}`;
  await signInAsNewTechnician(page);
  await createOrder(page, plate);
  await setAirplaneMode(page, true);

  await getButton(page, /^Could not complete/).click();
  await selectChip(page, 'Vehicle absent');
  await getTextField(page, 'Note').fill('Out on a delivery until Friday');
  await getButton(page, 'Add photo').click();
  await expect(getButton(page, /^View: /)).toBeVisible();
  await getButton(page, 'Record the visit').click();
  await expect(page.getByRole('heading', { name: 'Visit recorded' })).toBeVisible();
  await setAirplaneMode(page, false);

  expect(await readReportText(page)).toMatch(
    /Visit report.*vehicle absent Out on a delivery until Friday.*53\.46680.*Additional photo/,
  );
  const adminPage = await openAdmin(browser);
  await signInToAdmin(adminPage);
  await openAdminOrder(adminPage, plate);
  await expect(adminPage.getByText('Needs a follow-up')).toBeVisible();
  await getButton(adminPage, 'Create follow-up order').click();
  await expect(adminPage.getByText(/^Follow-up to WO-\d+: vehicle absent/).first()).toBeVisible();
});

test('no coverage at the vehicle', async ({ page }) => {
  const { template } = await prepareOrder(page);
  await setAirplaneMode(page, true);
  await followGuide(page, template, { skipDiagnostics: true });
  await addSignature(page);
  await getButton(page, 'Sign now, test later').click();
  await enterIgnitionReading(page, '0,1', '12,6');
  await expect(page.getByRole('heading', { name: 'Waiting for diagnostics' })).toBeVisible();

  await setAirplaneMode(page, false);
  await getButton(page, 'View order').click();
  await getButton(page, 'Run diagnostics').click();
  await getButton(page, 'Run').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Complete intervention').click();

  expect(await readReportText(page)).toMatch(
    /ignition checked by meter.*53\.46680.*Meter: 0\.1 V off, 12\.6 V on/,
  );
});
