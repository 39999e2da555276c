import { join } from 'node:path';

import type { Browser, Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import { openAdmin, openAdminOrder, signInToAdmin } from '../flows';

const VARIANTS = {
  'admin-390': { colorScheme: 'light', width: 390 },
  'admin-dark': { colorScheme: 'dark', width: 1366 },
  'admin-light': { colorScheme: 'light', width: 1366 },
};

export async function capturePage(adminPage: Page, name: string) {
  await adminPage.waitForLoadState();
  const fileName = `${name.toLowerCase().replaceAll(' ', '-')}.png`;
  for (const [variantName, { colorScheme, width }] of Object.entries(VARIANTS)) {
    await adminPage.setViewportSize({ width, height: 800 });
    await adminPage.emulateMedia({ colorScheme });
    const path = join(ROOT_DIRECTORY, 'screenshots', variantName, fileName);
    await adminPage.screenshot({ path, fullPage: true, animations: 'disabled' });
  }
}

/** Captures the newest order for `plate`. */
export async function captureAdminOrder(browser: Browser, plate: string, name: string) {
  const adminPage = await openAdmin(browser);
  await signInToAdmin(adminPage);
  await openAdminOrder(adminPage, plate);
  await capturePage(adminPage, name);
  await adminPage.close();
}
