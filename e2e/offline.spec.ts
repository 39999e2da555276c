import { expect, type Page, test } from '@playwright/test';

import {
  createOrder,
  fetchServerRecords,
  followGuide,
  getButton,
  getVisibleText,
  goBack,
  NOTE_TEXT,
  OBD_TEMPLATE_NAME,
  openTab,
  passDiagnostics,
  prepareOrder,
  signAndComplete,
  signInAsNewTechnician,
} from './flows';
import { readOpenedPdfText, setAirplaneMode } from './support';

async function completeOrderOffline(page: Page) {
  const order = await prepareOrder(page, { templateName: OBD_TEMPLATE_NAME });
  await passDiagnostics(page);
  await goBack(page);
  await setAirplaneMode(page, true);
  await followGuide(page, order.template, { skipDiagnostics: true });
  await signAndComplete(page);
  await getButton(page, 'Done').click();
  return order;
}

test('check 7: an order completed offline is saved and counts as 1 pending', async ({ page }) => {
  const { plate } = await completeOrderOffline(page);

  await page.reload();

  await expect(getVisibleText(page, '1 pending')).toBeVisible();
  await getButton(page, new RegExp(`^${plate} Completed`)).click();
  await expect(getButton(page, /^Guide (\d+) of \1 steps done · 3 photos/)).toBeVisible();
});

test('check 8: a pending order syncs by itself when the network returns', async ({ page }) => {
  const { login, plate } = await completeOrderOffline(page);

  await setAirplaneMode(page, false);

  await expect(getButton(page, new RegExp(`^${plate} Synced`))).toBeVisible();
  const [{ attachments }] = (await fetchServerRecords(login)).workOrders;
  expect(attachments.filter(({ kind, remoteKey }) => kind === 'photo' && remoteKey)).toHaveLength(
    3,
  );
  await openTab(page, 'Reports');
  expect(await readOpenedPdfText(getButton(page, 'Open report'))).toContain(NOTE_TEXT);
});

test('check 10: a cached device is found by serial while offline', async ({ page }) => {
  await signInAsNewTechnician(page);
  await setAirplaneMode(page, true);
  await openTab(page, 'Devices');

  await page.getByRole('searchbox').fill('1102447719');

  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await expect(getButton(page, /1102447719/)).toBeVisible();
});

test('check 12: sign-out warns of an unsynced order, and Cancel keeps it', async ({ page }) => {
  await signInAsNewTechnician(page);
  await setAirplaneMode(page, true);
  await createOrder(page, 'CK-012-AA');
  await goBack(page);
  await openTab(page, 'Settings');

  await getButton(page, 'Sign out').click();
  await expect(getVisibleText(page, '1 order has not synced')).toBeVisible();
  await getButton(page, 'Cancel').click();

  await openTab(page, 'Orders');
  await expect(getButton(page, /^CK-012-AA/)).toBeVisible();
  await expect(getButton(page, 'Sync status: 1 pending')).toBeVisible();
});
