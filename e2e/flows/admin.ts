import type { Browser, Page } from '@playwright/test';

import { getButton } from './locators';
import { getUrl } from '../../dev/stack/settings';
import testData from '../../dev/test-data.json';
import { e2eSettings } from '../support/settings';

export async function openAdmin(browser: Browser, settings = e2eSettings) {
  const viewport = { width: 1366, height: 900 };
  const adminPage = await browser.newPage({ baseURL: getUrl(settings, 'api'), viewport });
  await adminPage.goto('/admin');
  return adminPage;
}

export async function signInToAdmin(adminPage: Page, { email, password } = testData.adminLogin) {
  await adminPage.getByLabel('E-mail').fill(email);
  await adminPage.getByLabel('Password').fill(password);
  await getButton(adminPage, 'Sign in').click();
}

export async function followLinks(adminPage: Page, ...names: (string | RegExp)[]) {
  for (const name of names)
    await adminPage.getByRole('link', { name, exact: true }).first().click();
}

export async function searchAdmin(adminPage: Page, searchText: string) {
  await adminPage.getByLabel('Find an order').fill(searchText);
  await adminPage.keyboard.press('Enter');
  await adminPage.waitForURL(/search/);
}

export async function openAdminOrder(adminPage: Page, searchText: string) {
  await searchAdmin(adminPage, searchText);
  await followLinks(adminPage, /^WO-/);
}

export async function previewImport(
  adminPage: Page,
  listName: string,
  lines: string[],
  encoding: BufferEncoding = 'utf8',
) {
  await followLinks(adminPage, listName, 'Import');
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  const file = { name: 'list.csv', mimeType: 'text/csv', buffer };
  await adminPage.getByLabel('File', { exact: true }).setInputFiles(file);
  await getButton(adminPage, 'Preview').click();
}
