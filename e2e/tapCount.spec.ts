import { expect, type Page, test } from '@playwright/test';

import {
  createOrder,
  fetchTemplate,
  followGuide,
  getButton,
  getVisibleText,
  HARDWIRED_TEMPLATE_NAME,
  signAndComplete,
  signInAsNewTechnician,
} from './flows';
import { setDevControls } from './support';
import testData from '../dev/test-data.json';

const MAX_TAP_COUNT = 45;
// The shutter and the confirmation of the phone's camera, which the browser's fake skips.
const CAMERA_TAP_COUNT = 2;

async function linkDeviceByScan(page: Page) {
  await getButton(page, 'Add device').click();
  await getButton(page, 'Scan label').click();
  await expect(getVisibleText(page, '1 match')).toBeVisible();
  await getButton(page, /In stock/).click();
}

async function configureAndTestDevice(page: Page) {
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Apply kit settings').click();
  await expect(getVisibleText(page, 'Kit settings applied')).toBeVisible();
  await getButton(page, 'Diagnostics').click();
  await getButton(page, 'Run').click();
  await getButton(page, 'Continue').click({ timeout: 45_000 });
}

test(`the hardwired installation takes at most ${MAX_TAP_COUNT} taps`, async ({ page }) => {
  const login = await signInAsNewTechnician(page);
  await setDevControls(page, { labelImei: testData.spareImeis[2] });
  await createOrder(page, 'TP-045-AA');
  const steps = (await fetchTemplate(login, HARDWIRED_TEMPLATE_NAME)).steps.map((step) => ({
    ...step,
    requirements: step.requirements.filter(({ required }) => required),
  }));
  const photos = steps.flatMap((step) => step.requirements).filter(({ type }) => type === 'photo');
  const counter = await page.evaluateHandle(() => {
    const state = { pointerDownCount: 0 };
    window.addEventListener('pointerdown', () => state.pointerDownCount++, { capture: true });
    return state;
  });

  await followGuide(
    page,
    { steps },
    {
      actionsByStepId: {
        'identify-tracker': () => linkDeviceByScan(page),
        'test-tracker': () => configureAndTestDevice(page),
      },
    },
  );
  await signAndComplete(page);

  const { pointerDownCount } = await counter.jsonValue();
  const tapCount = pointerDownCount + photos.length * CAMERA_TAP_COUNT;
  console.log(`${tapCount} taps, ${pointerDownCount} of them in the app`);
  expect(pointerDownCount).toBeGreaterThan(steps.length);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
