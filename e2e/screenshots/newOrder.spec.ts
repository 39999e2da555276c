import { test } from '@playwright/test';

import { getButton, getTextField, goBack } from '../flows';
import { captureState } from './capture';
import { closeSheet, signInAsSeededTechnician } from './setup';

test('form', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await getButton(page, 'New order').click();
  await captureState(page, 'empty', 'Create order');
  await page.getByRole('combobox', { name: 'Company' }).click();
  await captureState(page, 'company-list', page.getByRole('menuitem'));
  await page.getByRole('menuitem', { name: 'Northline Logistics' }).click();
  await getTextField(page, 'Plate').fill('BN-774-QD');
  await page.getByRole('radio', { name: 'Today' }).click();
  await captureState(page, 'known-plate', 'This vehicle is already on record.');

  await getButton(page, /\d steps/).click();
  await captureState(page, 'kit-sheet', 'Choose a kit');
  await closeSheet(page);
  await getButton(page, 'Carrier, site and notes').click();
  await captureState(page, 'optional-fields', getTextField(page, 'Notes (optional)'));

  await getButton(page, 'New company').click();
  await captureState(page, 'new-company', 'Company name');
  await getTextField(page, 'Plate').clear();
  await getTextField(page, 'VIN (optional)').fill('WF0XXXTTG');
  await getButton(page, 'Create order').click();
  await captureState(page, 'field-errors', 'Enter the name.');
  await goBack(page);
  await captureState(page, 'discard', 'Discard what you typed?');
});
