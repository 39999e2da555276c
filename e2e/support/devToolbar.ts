import type { Page } from '@playwright/test';

import type { DevControls } from '../../dev/devControls';

export async function setAirplaneMode(page: Page, isOn: boolean) {
  await page.getByRole('switch', { name: 'Airplane mode' }).setChecked(isOn);
}

export async function setDevControls(page: Page, controls: Partial<DevControls>) {
  await page.evaluate((changes) => globalThis.automation.setControls(changes), controls);
}
