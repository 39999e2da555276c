import { basename, join } from 'node:path';

import { type Locator, type Page, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import { getVisibleText } from '../flows';

const DEFAULT_VARIANT = { colorScheme: 'dark', language: 'en-GB', width: 390, height: 844 };
const VARIANTS = {
  dark: DEFAULT_VARIANT,
  light: { ...DEFAULT_VARIANT, colorScheme: 'light' },
  'french-320': { colorScheme: 'light', language: 'fr-FR', width: 320, height: 693 },
};
const HIDDEN_TOOLBAR_STYLE = '[data-testid="dev-toolbar"] { display: none }';
// A list measures its rows in one frame and positions them in the next.
const LAYOUT_FRAME_COUNT = 3;

async function applyVariant(page: Page, { colorScheme, language, width, height }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((code) => globalThis.automation.setLanguage(code), language);
  await page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/**
 * Waits for `expectedContent`, scrolls to it, and writes screenshots/VARIANT/SPEC-NAME.png for each
 * variant.
 */
export async function captureState(
  page: Page,
  name: string,
  expectedContent: string | RegExp | Locator,
) {
  const isText = typeof expectedContent === 'string' || expectedContent instanceof RegExp;
  const locator = isText ? getVisibleText(page, expectedContent) : expectedContent;
  // Unlike the locator, the handle still refers to the element once its text is French.
  const element = await locator.last().elementHandle();
  const fileName = `${basename(test.info().file, '.spec.ts')}-${name}.png`;
  const style = await page.addStyleTag({ content: HIDDEN_TOOLBAR_STYLE });
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await element.evaluate((node) => node.scrollIntoViewIfNeeded());
    const path = join(ROOT_DIRECTORY, 'screenshots', variantName, fileName);
    await page.screenshot({ path, animations: 'disabled' });
  }
  await style.evaluate((node) => node.remove());
  await applyVariant(page, DEFAULT_VARIANT);
}
