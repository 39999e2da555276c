import type { Browser, Page } from '@playwright/test';

import { getButton } from './locators';
import { getUrl } from '../../dev/stack/settings';
import testData from '../../dev/test-data.json';
import { e2eSettings } from '../support/settings';

export async function openBackOffice(browser: Browser, settings = e2eSettings) {
  const viewport = { width: 1366, height: 900 };
  const office = await browser.newPage({ baseURL: getUrl(settings, 'api'), viewport });
  await office.goto('/admin');
  return office;
}

export async function signInToBackOffice(office: Page, { email, password } = testData.officeLogin) {
  await office.getByLabel('E-mail').fill(email);
  await office.getByLabel('Password').fill(password);
  await getButton(office, 'Sign in').click();
}

export async function followLinks(office: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await office.getByRole('link', { name, exact: true }).first().click();
}

export async function searchBackOffice(office: Page, searchText: string) {
  await office.getByLabel('Find an order').fill(searchText);
  await office.keyboard.press('Enter');
  await office.waitForURL(/search/);
}

export async function openOfficeOrder(office: Page, searchText: string) {
  await searchBackOffice(office, searchText);
  await followLinks(office, /^WO-/);
}

export async function previewImport(office: Page, listName: string, lines: string[]) {
  await followLinks(office, listName, 'Import');
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
  await office.getByLabel('File', { exact: true }).setInputFiles(file);
  await getButton(office, 'Preview').click();
}
