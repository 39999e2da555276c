import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Locator } from '@playwright/test';

import { PYTHON } from '../../dev/stack/server';
import { ROOT_DIRECTORY } from '../../dev/stack/settings';

// The server's pypdf is used because PDF.js no longer runs on Node 20.
const EXTRACT_TEXT_SCRIPT = `
import io, sys, pypdf
for page in pypdf.PdfReader(io.BytesIO(sys.stdin.buffer.read())).pages:
    print(page.extract_text())
`;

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
  return extractPdfText(bytes);
}

/** Clicks a link that downloads a PDF, and returns the text of that PDF. */
export async function readDownloadedPdfText(link: Locator) {
  const [download] = await Promise.all([link.page().waitForEvent('download'), link.click()]);
  return extractPdfText(readFileSync(await download.path()));
}

function extractPdfText(bytes: Uint8Array) {
  return execFileSync(PYTHON, ['-c', EXTRACT_TEXT_SCRIPT], {
    cwd: ROOT_DIRECTORY,
    input: bytes,
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
