import { expect, test } from '@playwright/test';

import { createOrder, getButton, goBack, openTab, signInAsNewTechnician } from '../flows';
import { setAirplaneMode } from '../support';
import { captureState } from './capture';
import { closeSheet, failRequests, openOrder, signInAsSeededTechnician } from './setup';

test('up to date', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await openOrder(page, 'DK-640-PA');
  await expect(
    getButton(page, /^View: /)
      .last()
      .locator('img'),
  ).toBeAttached();
  await goBack(page);
  await openTab(page, 'Settings');
  await captureState(page, 'up-to-date', 'Free up space');
  await captureState(page, 'theme-language-version', /^FirstFix version/);
  await getButton(page, 'Free up space').click();
  await captureState(page, 'free-up-space', 'Free up');
  await closeSheet(page);
  await getButton(page, 'Sign out').click();
  await captureState(page, 'sign-out', 'Sign out?');
  await closeSheet(page);
  await getButton(page, 'Sync details').click();
  await captureState(page, 'sync-empty', 'Nothing is waiting');
});

test('pending items and errors', async ({ page }) => {
  await signInAsNewTechnician(page);
  await setAirplaneMode(page, true);
  await createOrder(page, 'KP-640-TD');
  await getButton(page, 'Add photo').click();
  await expect(getButton(page, /^View: /)).toBeVisible();
  await goBack(page);
  await openTab(page, 'Settings');
  await captureState(page, 'pending', '1 order waiting');
  await getButton(page, 'Sign out').click();
  await captureState(page, 'sign-out-warning', '1 order has not synced');
  await closeSheet(page);
  await getButton(page, 'Sync details').click();
  await captureState(page, 'sync-pending', 'Waiting on this phone');

  await failRequests(page, '/media', 413, 'file_too_large');
  await setAirplaneMode(page, false);
  await captureState(page, 'sync-error', 'Replace');
  await goBack(page);
  await openTab(page, 'Orders');
  await captureState(page, 'sync-error-in-list', getButton(page, /^KP-640-TD Sync error/));
  await getButton(page, /^KP-640-TD/).click();
  await captureState(page, 'sync-error-in-order', /^This order has not reached/);
});

test('password change', async ({ page }) => {
  const { password } = await signInAsNewTechnician(page);
  await openTab(page, 'Settings');
  await getButton(page, 'Change password').click();
  await captureState(page, 'password', 'Save new password');
  await page.getByLabel('Repeat new password').fill('a-longer-password');
  await getButton(page, 'Save new password').click();
  await captureState(page, 'password-errors', 'Enter your current password.');
  await page.getByLabel('Current password').fill(password);
  await page.getByLabel('New password', { exact: true }).fill('a-longer-password');
  await getButton(page, 'Save new password').click();
  await captureState(page, 'password-changed', 'Password changed');
});
