import { join } from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import { openBackOffice, openOfficeOrder, signInToBackOffice } from '../flows';

const VARIANTS = {
  'office-390': { colorScheme: 'light', width: 390 },
  'office-dark': { colorScheme: 'dark', width: 1366 },
  'office-light': { colorScheme: 'light', width: 1366 },
};

export async function capturePage(office: Page, name: string) {
  await office.waitForLoadState();
  const fileName = `${name.toLowerCase().replaceAll(' ', '-')}.png`;
  for (const [variantName, { colorScheme, width }] of Object.entries(VARIANTS)) {
    await office.setViewportSize({ width, height: 800 });
    await office.emulateMedia({ colorScheme });
    const path = join(ROOT_DIRECTORY, 'screenshots', variantName, fileName);
    await office.screenshot({ path, fullPage: true, animations: 'disabled' });
  }
}

/** Captures the newest order for `plate`. */
export async function captureOfficeOrder(browser: Browser, plate: string, name: string) {
  const office = await openBackOffice(browser);
  await signInToBackOffice(office);
  await openOfficeOrder(office, plate);
  await capturePage(office, name);
  await office.close();
}
