import { expect, test } from '@playwright/test';

import {
  createOrder,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  signInAsNewTechnician,
} from './flows';
import { getTestLogin, signIn } from './support';
import testData from '../dev/test-data.json';

test('check 1: a fresh install shows the empty state with Create', async ({ page }) => {
  await signIn(page, getTestLogin('new.technician@example.com'));

  await expect(getVisibleText(page, 'No work orders yet – create one')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeVisible();
});

test('check 2: a new order is listed as Open', async ({ page }) => {
  await signInAsNewTechnician(page);

  await createOrder(page, 'AB-123-CD');
  await goBack(page);

  await expect(getButton(page, /^AB-123-CD Open/)).toBeVisible();
});

test('check 3: an IMEI needs a valid check digit', async ({ page }) => {
  await signInAsNewTechnician(page);
  await createOrder(page, 'CK-003-AA');
  await getButton(page, 'Add device').click();

  for (const invalidImei of ['490154203237519', '490154203237510']) {
    await page.getByRole('searchbox').fill('490154203237518');
    await expect(getVisibleText(page, 'Valid IMEI')).toBeVisible();

    await page.getByRole('searchbox').fill(invalidImei);
    await expect(getVisibleText(page, /Invalid check digit/)).toBeVisible();
    await expect(getButton(page, 'Add this device')).toBeHidden();
  }
});

test('check 4: Next stays disabled and highlights a missing photo', async ({ page }) => {
  await signInAsNewTechnician(page);
  await createOrder(page, 'CK-004-AA');
  await getButton(page, 'Start intervention').click();

  await getButton(page, 'Next').click({ force: true });

  await expect(getVisibleText(page, 'Add this photo to continue')).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
  await expect(page.getByRole('heading', { name: /^Step 1 of/ })).toBeVisible();
});

test('check 11: a self-installer sees no technician steps or parameters', async ({ page }) => {
  await signIn(page, getTestLogin('customer@example.com'));
  await getButton(page, /FW-848-BE/).click();

  await getButton(page, 'Add tracker').click();
  await page.getByRole('textbox').fill(testData.selfInstallImei);
  await getButton(page, 'Add tracker').click();
  await getButton(page, /^Fine-tuning/).click();
  await expect(getButton(page, /^Calibrate/)).toBeVisible();
  await expect(getTextField(page, 'Reporting interval')).toBeHidden();
  await goBack(page);

  await getButton(page, /^Guide/).click();
  await getButton(page, 'All steps').click();
  await expect(page.getByRole('dialog')).toContainText('Plug it in');
  await expect(page.getByRole('dialog')).not.toContainText('Measure the socket');
});
