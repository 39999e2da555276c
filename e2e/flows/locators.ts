import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens lower in the stack stay in the DOM, so plain text locators would match them too. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function goBack(page: Page) {
  await getButton(page, 'Go back').click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}
