import { expect, test } from '@playwright/test';

import {
  addSignature,
  followGuide,
  getButton,
  getVisibleText,
  signInAsNewSelfInstaller,
} from './flows';
import { readOpenedPdfText } from './support';

test('a self-installer finishes their order and opens its report', async ({ page }) => {
  const { imei, plate, steps } = await signInAsNewSelfInstaller(page);
  await getButton(page, new RegExp(`^${plate}`)).click();

  await followGuide(
    page,
    { steps },
    {
      actionsByStepId: {
        'identify-tracker': async () => {
          await getButton(page, 'Add tracker').click();
          await page.getByRole('textbox').fill(imei);
          await getButton(page, 'Add tracker').click();
        },
        'test-tracker': async () => {
          await getButton(page, /^Tracker test/).click();
          await getButton(page, 'Run').click();
          await getButton(page, 'Continue').click();
        },
      },
    },
  );
  await addSignature(page);
  await getButton(page, 'Finish installation').click();

  await expect(getVisibleText(page, 'Report ready')).toBeVisible();
  expect(await readOpenedPdfText(getButton(page, 'Open report'))).toContain(imei);
});
