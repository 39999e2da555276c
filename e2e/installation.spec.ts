import { expect, test } from '@playwright/test';

import {
  createOrder,
  fetchTemplate,
  followGuide,
  getButton,
  getVisibleText,
  HARDWIRED_TEMPLATE_NAME,
  openTab,
  signAndComplete,
  signInAsNewTechnician,
} from './flows';
import { readOpenedPdfText } from './support';
import testData from '../dev/test-data.json';

test('an installation, from sign-in to report', async ({ page }) => {
  const [imei] = testData.spareImeis;
  const login = await signInAsNewTechnician(page);
  await createOrder(page, 'AB-123-CD');

  await getButton(page, 'Add device').click();
  await page.getByRole('searchbox').fill(imei);
  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await getButton(page, /In stock/).click();

  await followGuide(page, await fetchTemplate(login, HARDWIRED_TEMPLATE_NAME));
  await signAndComplete(page);
  await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  await getButton(page, 'Done').click();

  await openTab(page, 'Reports');
  const reportText = await readOpenedPdfText(getButton(page, 'Open report'));
  expect(reportText).toContain('AB-123-CD');
  expect(reportText).toContain(imei);
});
