import type { Locator } from '@playwright/test';
import { extractText } from 'unpdf';

/** Clicks a control that opens a PDF in a new tab, and returns the text of that PDF. */
export async function readOpenedPdfText(control: Locator) {
  const page = control.page();
  const [tab] = await Promise.all([page.waitForEvent('popup'), control.click()]);
  await tab.waitForURL(/^blob:/, { waitUntil: 'commit' });
  const bytes = await page.evaluate(
    async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()),
    tab.url(),
  );
  await tab.close();
  return (await extractText(new Uint8Array(bytes), { mergePages: true })).text;
}
