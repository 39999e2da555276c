import { expect, type Page } from '@playwright/test';

import { followGuide, signAndComplete } from './intervention';
import { getButton, getTextField, getVisibleText, goBack } from './locators';
import { HARDWIRED_TEMPLATE_NAME, prepareOrder, submitNewOrder } from './orders';

export const CUSTOM_OVERSPEED_TEXT = 'Overspeed limit 87 km/h';

/** Ends on the order list of a new technician, who has installed and synced a hardwired tracker. */
export async function installTracker(page: Page) {
  const installation = await prepareOrder(page);
  await getButton(page, /^Configure/).click();
  await getTextField(page, 'Overspeed limit').fill('87');
  await getButton(page, 'Send 1 change').click();
  await expect(getVisibleText(page, /^Acknowledged \d/)).toBeVisible();
  await goBack(page);
  await followGuide(page, installation.template);
  await signAndComplete(page);
  await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  await getButton(page, 'Done').click();
  return installation;
}

export async function selectChip(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function createOrderOfType(
  page: Page,
  plate: string,
  type: 'Swap' | 'Removal' | 'Repair',
) {
  await getButton(page, 'New order').click();
  await getTextField(page, 'Plate').fill(plate);
  await selectChip(page, type);
  if (type !== 'Removal') {
    await page.getByRole('dialog').getByRole('button', { name: HARDWIRED_TEMPLATE_NAME }).click();
  }
  await submitNewOrder(page);
}

export async function enterIgnitionReading(page: Page, keyOffText: string, keyOnText: string) {
  await getTextField(page, 'Key off').fill(keyOffText);
  await getTextField(page, 'Key on').fill(keyOnText);
  await getButton(page, 'Save and test later').click();
}
