import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { capturePage } from './captureAdmin';
import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import {
  followLinks,
  getButton,
  openAdmin,
  previewImport,
  searchAdmin,
  signInToAdmin,
} from '../flows';
import { createImei, createAdminUser } from '../support';
import { test } from '../support/emptyServer';

const LISTS_WITH_FORMS = [
  'Orders',
  'Companies',
  'Vehicles',
  'Devices',
  'Manuals',
  'App users',
  'Office accounts',
  'API keys',
];
const GUIDE_PATH = 'server/src/firstfix/templates/guides/obd-plug-in.yaml';

async function openFirstOrder(adminPage: Page, query: string) {
  await adminPage.goto(`/admin/work-order/list?${query}`);
  await followLinks(adminPage, /^WO-/);
}

async function previewGuide(adminPage: Page, buffer: Buffer) {
  await followLinks(adminPage, 'Guides', 'Upload a guide');
  await adminPage
    .getByLabel('Guide file')
    .setInputFiles({ name: 'own.yaml', mimeType: 'text/yaml', buffer });
  await getButton(adminPage, 'Preview').click();
}

test('an empty admin site', async ({ browser, emptyServer }) => {
  const adminPage = await openAdmin(browser, emptyServer);
  await capturePage(adminPage, 'sign-in first start');
  await signInToAdmin(adminPage);
  await capturePage(adminPage, 'sign-in refused');
  await signInToAdmin(adminPage, createAdminUser(emptyServer));
  for (const name of ['Overview', 'Orders', 'Devices', 'API keys']) {
    await followLinks(adminPage, name);
    await capturePage(adminPage, `${name} empty`);
  }
  await followLinks(adminPage, 'New API key');
  await adminPage.getByLabel('Name').fill('Fleet view');
  await adminPage.getByLabel('Reaches the devices of').selectOption('All companies');
  await getButton(adminPage, 'Create API key').click();
  await capturePage(adminPage, 'api keys secret');
  await followLinks(adminPage, 'Done');
  await getButton(adminPage, 'Revoke').click();
  await capturePage(adminPage, 'api keys revoke');
});

test.describe('the seeded admin site', () => {
  let adminPage: Page;

  test.beforeEach(async ({ browser }) => {
    adminPage = await openAdmin(browser);
    await signInToAdmin(adminPage);
  });

  test('lists and forms', async () => {
    for (const name of ['Overview', 'Guides', 'Audit trail', 'Settings', ...LISTS_WITH_FORMS]) {
      await followLinks(adminPage, name);
      await capturePage(adminPage, name);
    }
    for (const name of LISTS_WITH_FORMS) {
      await followLinks(adminPage, name, /^New /);
      await capturePage(adminPage, `${name} form`);
    }
    await followLinks(adminPage, 'App users', 'Priya Raman');
    await adminPage.getByLabel('New password').fill('short');
    await getButton(adminPage, 'Save').click();
    await capturePage(adminPage, 'app users form error');
    await adminPage.goto('/admin/unknown');
    await capturePage(adminPage, 'not found');
  });

  test('orders and search', async () => {
    await openFirstOrder(adminPage, 'status=open');
    await capturePage(adminPage, 'order open');
    await getButton(adminPage, 'Attach a file').click();
    await capturePage(adminPage, 'order attach');
    await openFirstOrder(adminPage, 'status=in_progress');
    await capturePage(adminPage, 'order in progress');
    await openFirstOrder(adminPage, 'status=completed&needs_review=true');
    await capturePage(adminPage, 'order completed');
    await followLinks(adminPage, /^\d{15}$/);
    await capturePage(adminPage, 'device');
    await searchAdmin(adminPage, '3520930');
    await capturePage(adminPage, 'search');
    await searchAdmin(adminPage, 'unknown');
    await adminPage.getByText('Nothing matches').waitFor();
    await capturePage(adminPage, 'search empty');
  });

  test('guides', async () => {
    await followLinks(adminPage, 'Guides', 'Hardwired tracker');
    await capturePage(adminPage, 'guide');
    await previewGuide(adminPage, Buffer.from('name: Dash camera'));
    await capturePage(adminPage, 'guide upload error');
    await previewGuide(adminPage, readFileSync(join(ROOT_DIRECTORY, GUIDE_PATH)));
    await capturePage(adminPage, 'guide preview');
  });

  test('imports', async () => {
    await followLinks(adminPage, 'Orders', 'Import');
    await capturePage(adminPage, 'import form');
    await previewImport(adminPage, 'Devices', [
      'imei,serial,model',
      `${createImei()},11024477,FMB130`,
    ]);
    await capturePage(adminPage, 'import devices preview');
    await previewImport(adminPage, 'Devices', ['imei,serial,model', '3.52093E+14,11024477,FMB130']);
    await capturePage(adminPage, 'import error');
    await previewImport(adminPage, 'Orders', [
      'company,plate,kit,technician_email',
      'Acme Haulage,BO-204-FX,Hardwired tracker,technician@example.com',
    ]);
    await capturePage(adminPage, 'import orders preview');
    const lines = ['imei,serial,model', `${createImei()},11024477,Boîtier`];
    await previewImport(adminPage, 'Devices', lines, 'latin1');
    await capturePage(adminPage, 'import warning');
  });
});
