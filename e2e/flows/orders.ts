import { expect, type Page } from '@playwright/test';

import { createImei, createTechnician, setTrackerScenario, signIn } from '../support';
import { getButton, getTextField, getVisibleText } from './locators';
import { fetchTemplate } from './serverRecords';

export const HARDWIRED_TEMPLATE_NAME = 'Hardwired tracker';
export const OBD_TEMPLATE_NAME = 'OBD plug-in tracker';

export async function signInAsNewTechnician(page: Page) {
  const login = createTechnician();
  await signIn(page, login);
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
  return login;
}

export async function createOrder(
  page: Page,
  plate: string,
  templateName = HARDWIRED_TEMPLATE_NAME,
  companyName = 'Northline Logistics',
) {
  await getButton(page, 'New order').click();
  await page.getByRole('combobox', { name: 'Company' }).click();
  await page.getByRole('menuitem', { name: companyName }).click();
  await getTextField(page, 'Plate').fill(plate);
  await getTextField(page, 'Make').fill('Ford');
  await getTextField(page, 'Model').fill('Transit');
  await getButton(page, /Choose a kit|\d steps/).click();
  await page.getByRole('dialog').getByRole('button', { name: templateName }).click();
  await submitNewOrder(page);
}

export async function submitNewOrder(page: Page) {
  await getButton(page, 'Create order').click();
  await expect(getButton(page, 'Start intervention')).toBeVisible();
}

export async function linkNewDevice(page: Page, imei: string) {
  await getButton(page, 'Add device').click();
  await page.getByRole('searchbox').fill(imei);
  await getButton(page, 'Add this device').click();
  await getTextField(page, 'Serial number').fill(imei.slice(-10));
  await getButton(page, 'Link device').click();
  await expect(getVisibleText(page, 'Linked')).toBeVisible();
}

/** Ends on the detail screen of a new technician's new order, with a tracker linked. */
export async function prepareOrder(
  page: Page,
  { templateName = HARDWIRED_TEMPLATE_NAME, scenario = 'healthy', companyName } = {},
) {
  const imei = createImei();
  const plate = `TS-${imei.slice(-6)}`;
  await setTrackerScenario(imei, scenario);
  const login = await signInAsNewTechnician(page);
  await createOrder(page, plate, templateName, companyName);
  await linkNewDevice(page, imei);
  return { login, imei, plate, template: await fetchTemplate(login, templateName) };
}
