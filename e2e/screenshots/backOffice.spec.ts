import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { capturePage } from './captureOffice';
import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import {
  followLinks,
  getButton,
  openBackOffice,
  previewImport,
  searchBackOffice,
  signInToBackOffice,
} from '../flows';
import { createImei, createOfficeAccount } from '../support';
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

async function openFirstOrder(office: Page, query: string) {
  await office.goto(`/admin/work-order/list?${query}`);
  await followLinks(office, /^WO-/);
}

async function previewGuide(office: Page, buffer: Buffer) {
  await followLinks(office, 'Guides', 'Upload a guide');
  await office
    .getByLabel('Guide file')
    .setInputFiles({ name: 'own.yaml', mimeType: 'text/yaml', buffer });
  await getButton(office, 'Preview').click();
}

test('an empty back office', async ({ browser, emptyServer }) => {
  const office = await openBackOffice(browser, emptyServer);
  await capturePage(office, 'sign-in first start');
  await signInToBackOffice(office);
  await capturePage(office, 'sign-in refused');
  await signInToBackOffice(office, createOfficeAccount(emptyServer));
  for (const name of ['Overview', 'Orders', 'Devices', 'API keys']) {
    await followLinks(office, name);
    await capturePage(office, `${name} empty`);
  }
  await followLinks(office, 'New API key');
  await office.getByLabel('Name').fill('Fleet view');
  await office.getByLabel('Reaches the devices of').selectOption('All companies');
  await getButton(office, 'Create API key').click();
  await capturePage(office, 'api keys secret');
  await followLinks(office, 'Done');
  await getButton(office, 'Revoke').click();
  await capturePage(office, 'api keys revoke');
});

test.describe('the seeded back office', () => {
  let office: Page;

  test.beforeEach(async ({ browser }) => {
    office = await openBackOffice(browser);
    await signInToBackOffice(office);
  });

  test('lists and forms', async () => {
    for (const name of ['Overview', 'Guides', 'Audit trail', 'Settings', ...LISTS_WITH_FORMS]) {
      await followLinks(office, name);
      await capturePage(office, name);
    }
    for (const name of LISTS_WITH_FORMS) {
      await followLinks(office, name, /^New /);
      await capturePage(office, `${name} form`);
    }
    await followLinks(office, 'App users', 'Priya Raman');
    await office.getByLabel('New password').fill('short');
    await getButton(office, 'Save').click();
    await capturePage(office, 'app users form error');
    await office.goto('/admin/unknown');
    await capturePage(office, 'not found');
  });

  test('orders and search', async () => {
    await openFirstOrder(office, 'status=open');
    await capturePage(office, 'order open');
    await getButton(office, 'Attach a file').click();
    await capturePage(office, 'order attach');
    await openFirstOrder(office, 'status=in_progress');
    await capturePage(office, 'order in progress');
    await openFirstOrder(office, 'status=completed&needs_review=true');
    await capturePage(office, 'order completed');
    await followLinks(office, /^\d{15}$/);
    await capturePage(office, 'device');
    await searchBackOffice(office, '3520930');
    await capturePage(office, 'search');
    await searchBackOffice(office, 'unknown');
    await office.getByText('Nothing matches').waitFor();
    await capturePage(office, 'search empty');
  });

  test('guides', async () => {
    await followLinks(office, 'Guides', 'Hardwired tracker');
    await capturePage(office, 'guide');
    await previewGuide(office, Buffer.from('name: Dash camera'));
    await capturePage(office, 'guide upload error');
    await previewGuide(office, readFileSync(join(ROOT_DIRECTORY, GUIDE_PATH)));
    await capturePage(office, 'guide preview');
  });

  test('imports', async () => {
    await followLinks(office, 'Orders', 'Import');
    await capturePage(office, 'import form');
    await previewImport(office, 'Devices', [
      'imei,serial,model',
      `${createImei()},11024477,FMB130`,
    ]);
    await capturePage(office, 'import devices preview');
    await previewImport(office, 'Devices', ['imei,serial,model', '3.52093E+14,11024477,FMB130']);
    await capturePage(office, 'import error');
    await previewImport(office, 'Orders', [
      'company,plate,kit,technician_email',
      'Acme Haulage,BO-204-FX,Hardwired tracker,technician@example.com',
    ]);
    await capturePage(office, 'import orders preview');
  });
});
