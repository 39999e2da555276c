import { expect } from '@playwright/test';

import {
  fetchTemplate,
  followGuide,
  followLinks,
  getButton,
  getVisibleText,
  OBD_TEMPLATE_NAME,
  openAdmin,
  openAdminOrder,
  previewImport,
  signAndComplete,
  signInToAdmin,
} from './flows';
import { createImei, createLogin, createAdminUser, readDownloadedPdfText, signIn } from './support';
import { test } from './support/emptyServer';

const PLATE = 'BO-204-FX';

test('admin site', async ({ browser, page, emptyServer }) => {
  const technician = createLogin();
  const imei = createImei();
  const adminPage = await openAdmin(browser, emptyServer);
  await signInToAdmin(adminPage, createAdminUser(emptyServer));

  await test.step('create a technician', async () => {
    await followLinks(adminPage, 'App users', 'New app user');
    await adminPage.getByLabel('Name').fill('Alex Moreau');
    await adminPage.getByLabel('E-mail').fill(technician.email);
    await adminPage.getByLabel('Password').fill(technician.password);
    await getButton(adminPage, 'Create app user').click();
    await expect(adminPage.getByRole('cell', { name: technician.email })).toBeVisible();
  });

  await test.step('import devices', async () => {
    await previewImport(adminPage, 'Devices', [
      'IMEI;Serial;Model',
      `${imei};1102447719;Teltonika FMB003`,
    ]);
    await getButton(adminPage, /^Import/).click();
    await expect(adminPage.getByRole('link', { name: imei })).toBeVisible();
  });

  await test.step('import orders', async () => {
    await previewImport(adminPage, 'Orders', [
      'company,contact_name,plate,kit,technician_email',
      `Acme Haulage,Dana Reyes,${PLATE},${OBD_TEMPLATE_NAME},${technician.email}`,
    ]);
    await getButton(adminPage, /^Import/).click();
    await expect(adminPage.getByRole('link', { name: /^WO-/ })).toBeVisible();
  });

  await test.step('complete the order in the app', async () => {
    await signIn(page, technician);
    await getButton(page, new RegExp(`^${PLATE}`)).click();
    await getButton(page, 'Add device').click();
    await page.getByRole('searchbox').fill(imei);
    await getButton(page, /In stock/).click();
    await followGuide(page, await fetchTemplate(technician, OBD_TEMPLATE_NAME, emptyServer));
    await signAndComplete(page);
    await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  });

  await test.step('find its report', async () => {
    await openAdminOrder(adminPage, imei);
    const text = await readDownloadedPdfText(
      adminPage.getByRole('link', { name: 'Download report' }),
    );
    expect(text).toContain(PLATE);
    expect(text).toContain(imei);
  });
});
