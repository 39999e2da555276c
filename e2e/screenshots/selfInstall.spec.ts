import { test } from '@playwright/test';

import { addSignature, followGuide, getButton, signInAsNewSelfInstaller } from '../flows';
import { captureState } from './capture';

test('whole installation', async ({ page }) => {
  const { imei, plate, steps } = await signInAsNewSelfInstaller(page);
  await captureState(page, 'list', 'Up to date');
  await getButton(page, new RegExp(`^${plate}`)).click();
  await captureState(page, 'order', 'Start installation');
  await followGuide(
    page,
    { steps },
    {
      actionsByStepId: {
        'identify-tracker': async () => {
          await getButton(page, 'Add tracker').click();
          await captureState(page, 'add-tracker', 'Which tracker is yours?');
          await page.getByRole('textbox').fill(imei);
          await getButton(page, 'Add tracker').click();
        },
        'test-tracker': async () => {
          await captureState(page, 'step', 'Tracker test');
          await getButton(page, /^Fine-tuning/).click();
          await captureState(page, 'configure', 'Online');
          await getButton(page, 'Tracker test').click();
          await getButton(page, 'Run').click();
          await captureState(page, 'diagnostics', 'All checks passed');
          await getButton(page, 'Continue').click();
        },
      },
    },
  );
  await addSignature(page);
  await captureState(page, 'complete', 'Sign again');
  await getButton(page, 'Finish installation').click();
  await captureState(page, 'confirmation', 'Report ready');
});
