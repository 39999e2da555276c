import type { Page } from '@playwright/test';

export async function drawSignature(page: Page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 90, y: 50 } });
  await pad.hover({ position: { x: 130, y: 130 } });
  await pad.hover({ position: { x: 240, y: 70 } });
  await page.mouse.up();
}
