import { expect, test } from '@playwright/test';

import { getButton, getTextField, prepareOrder } from '../flows';
import { captureState } from './capture';

test('temperature probe', async ({ page }) => {
  await prepareOrder(page, { templateName: 'Fridge temperature probe' });
  await getButton(page, /^Configure/).click();
  await captureState(page, 'sensors', 'Not calibrated');
  await getButton(page, 'Calibrate Temperature probe 1').click();
  await getTextField(page, 'Reference thermometer').fill('4.5');
  await getTextField(page, 'Probe reading').fill('4');
  await getButton(page, 'Save offset').click();
  await captureState(page, 'temperature', /^Offset /);
});

test('fuel tank', async ({ page }) => {
  await prepareOrder(page, { templateName: 'Fuel level sensor' });
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Calibrate Fuel sensor 1').click();
  await captureState(page, 'fuel-empty', 'Not calibrated');
  for (const [litres, rawValue] of Object.entries({ 0: 40, 50: 610, 100: 1290, 150: 1900 })) {
    await getTextField(page, 'Litres in the tank').fill(litres);
    await getTextField(page, 'Raw reading').fill(String(rawValue));
    await getButton(page, 'Add row').click();
    await expect(getTextField(page, 'Raw reading')).toBeEmpty();
  }
  await captureState(page, 'fuel-curve', /^4 rows/);
  await captureState(page, 'fuel-table', getButton(page, /^Delete the row/));
});
