import { type Page, test } from '@playwright/test';

import { captureState } from './capture';
import { captureAdminOrder, capturePage } from './captureAdmin';
import { closeSheet } from './setup';
import {
  addSignature,
  createOrderOfType,
  createOrder,
  enterIgnitionReading,
  fetchTemplate,
  followGuide,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  installTracker,
  linkNewDevice,
  openAdmin,
  openAdminOrder,
  passDiagnostics,
  prepareOrder,
  selectChip,
  signAndComplete,
  signInAsNewTechnician,
  signInToAdmin,
} from '../flows';
import { createImei, setDevControls } from '../support';

async function captureRemovalStep(page: Page) {
  await getButton(page, 'Next').click({ force: true });
  await captureState(page, 'removal-step-missing', 'Record the old tracker and where it goes');
  await selectChip(page, 'Return as faulty');
  await captureState(page, 'removal-step', 'Undo');
}

async function captureOldSettings(page: Page) {
  await getButton(page, /^Configure/).click();
  await captureState(page, 'swap-old-settings', 'Use these settings');
  await goBack(page);
  await passDiagnostics(page);
  await getButton(page, 'Continue').click();
}

test('a swap, the next vehicle and a repair', async ({ browser, page }) => {
  const { login, plate } = await installTracker(page);
  await createOrderOfType(page, plate, 'Swap');
  await captureState(page, 'swap-order', /^From WO-/);
  await followGuide(page, await fetchTemplate(login, 'Hardwired tracker swap'), {
    actionsByStepId: {
      'locate-tracker': () => captureState(page, 'locate-step', 'Find the tracker'),
      'remove-tracker': captureRemovalStep,
      'identify-tracker': () => linkNewDevice(page, createImei()),
      'test-tracker': captureOldSettings,
    },
  });
  await captureState(page, 'swap-complete', 'Old tracker recorded');
  await signAndComplete(page);
  await captureState(page, 'next-vehicle-new', 'Report ready');
  await captureAdminOrder(browser, plate, 'order swap');
  await getButton(page, /^Next vehicle/).click();
  await captureState(page, 'next-vehicle-form', 'Plate');
  await goBack(page);
  await createOrderOfType(page, plate, 'Repair');
  await getButton(page, 'Start intervention').click();
  await getButton(page, 'Back').click();
  await captureState(page, 'repair-order', 'Linked');
});

test('a removal of a tracker that is not on record', async ({ page }) => {
  const login = await signInAsNewTechnician(page);
  await createOrder(page, 'JK-315-LM');
  await goBack(page);
  await getButton(page, 'New order').click();
  await selectChip(page, 'Swap');
  await captureState(page, 'swap-kits', 'Hardwired tracker swap');
  await closeSheet(page);
  await selectChip(page, 'Removal');
  await getTextField(page, 'Plate').fill('RM-208-VL');
  await getButton(page, 'Create order').click();
  await captureState(page, 'removal-order', 'No tracker is on record for this vehicle.');

  async function identifyOldTracker() {
    await captureState(page, 'removal-step-unknown', 'Identify the old tracker');
    await getButton(page, 'Identify the old tracker').click();
    await page.getByRole('searchbox').fill('BN-774-QD');
    await getButton(page, /BN-774-QD/).click();
    await captureState(page, 'removal-other-vehicle', 'On another vehicle?');
    await closeSheet(page);
    await page.getByRole('searchbox').fill(createImei());
    await getButton(page, 'Add this device').click();
    await getTextField(page, 'Serial number').fill('1102440001');
    await captureState(page, 'removal-new-device', 'Record as removed');
    await getButton(page, 'Record as removed').click();
  }

  await followGuide(page, await fetchTemplate(login, 'Tracker removal'), {
    actionsByStepId: {
      'remove-tracker': identifyOldTracker,
      'make-safe': () => captureState(page, 'make-safe-step', 'Make the wiring safe'),
    },
  });
  await captureState(page, 'removal-complete', 'Old tracker recorded');
  await goBack(page);
  await goBack(page);
  await getButton(page, /^Could not complete/).click();
  await captureState(page, 'failure-after-removal', 'I put the old tracker back');
  await goBack(page);
  await getButton(page, /^Complete/)
    .first()
    .click();
  await signAndComplete(page);
  await captureState(page, 'next-vehicle-order', 'Report ready');
  await getButton(page, 'View order').click();
  await captureState(page, 'removal-synced', 'Van stock');
});

test('a visit that could not be completed', async ({ browser, page }) => {
  const { plate } = await prepareOrder(page);
  await captureState(page, 'failure-entry', 'Could not complete');
  await getButton(page, /^Could not complete/).click();
  await getButton(page, 'Record the visit').click();
  await captureState(page, 'failure-form-error', 'Choose a reason');
  await selectChip(page, 'Missing part');
  await getTextField(page, 'Note').fill('This cab needs the 9-pin harness.');
  await getButton(page, 'Add photo').click();
  await captureState(page, 'failure-form', getButton(page, /^View: /));
  await getButton(page, 'Record the visit').click();
  await captureState(page, 'failure-confirmation', 'Report ready');
  await getButton(page, 'View order').click();
  await captureState(page, 'failure-order', 'Not completed');
  await goBack(page);
  await captureState(page, 'failure-list', 'Not completed');
  await captureAdminOrder(browser, plate, 'order not completed');
});

test('signing before diagnostics', async ({ browser, page }) => {
  const { template, plate } = await prepareOrder(page);
  await setDevControls(page, { isAirplaneModeOn: true });
  await followGuide(page, template, { skipDiagnostics: true });
  await addSignature(page);
  await captureState(page, 'sign-off-complete', 'Diagnostics not run');
  await getButton(page, 'Sign now, test later').click();
  await enterIgnitionReading(page, '12.6', '12.6');
  await captureState(page, 'sign-off-sheet', /^Expect 0 to 1 V/);
  await enterIgnitionReading(page, '0', '12.6');
  await captureState(page, 'sign-off-confirmation', 'Waiting for diagnostics');
  await getButton(page, 'Done').click();
  await setDevControls(page, { isAirplaneModeOn: false });
  await captureState(page, 'sign-off-list', 'Up to date');
  await captureAdminOrder(browser, plate, 'order waiting for diagnostics');
  await getButton(page, new RegExp(`^${plate}`)).click();
  await captureState(page, 'sign-off-order', 'Run diagnostics');
  await getButton(page, 'Reopen').click();
  await captureState(page, 'sign-off-reopen', 'Reopen the work?');
  await closeSheet(page);
  await getButton(page, /^Guide/).click();
  await captureState(page, 'sign-off-guide', /^The customer has signed/);
  await goBack(page);
  await getButton(page, 'Run diagnostics').click();
  await getButton(page, 'Run').click();
  await captureState(page, 'sign-off-diagnostics', 'Meter reading, key off and on');
  await getButton(page, 'Continue').click();
  await captureState(page, 'sign-off-ready', 'Diagnostics passed');
  await getButton(page, 'Complete intervention').click();
  await captureState(page, 'sign-off-completed', 'Report ready');
});

test('a cancelled order with a tracker', async ({ browser, page }) => {
  const { plate } = await prepareOrder(page);
  await goBack(page);
  await getVisibleText(page, 'Up to date').waitFor();
  const adminPage = await openAdmin(browser);
  await signInToAdmin(adminPage);
  await openAdminOrder(adminPage, plate);
  await getButton(adminPage, 'Cancel order').click();
  await getButton(adminPage, 'Cancel order').last().click();
  await getButton(adminPage, 'Unlink').waitFor();
  await capturePage(adminPage, 'order cancelled');
});
