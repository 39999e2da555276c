import { expect, type Page } from '@playwright/test';

import type { PullPage } from '@/api/types';

import { getButton, getVisibleText } from '../flows';
import { getTestLogin, setDevControls, signIn } from '../support';

/** The specs share this account, so its changes must not reach the server. */
export async function signInAsSeededTechnician(page: Page) {
  await holdRequests(page, '/sync/push');
  await signIn(page, getTestLogin('technician@example.com'));
  await expect(getVisibleText(page, 'Up to date')).toBeVisible();
}

export async function openOrder(page: Page, plate: string) {
  await page.getByRole('searchbox').fill(plate);
  await expect(page.getByRole('radio', { name: 'All 1', exact: true })).toBeVisible();
  await getButton(page, new RegExp(`^${plate}`)).click();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click({ position: { x: 10, y: 10 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** The app syncs whenever the network returns. */
export async function triggerSync(page: Page) {
  await setDevControls(page, { isAirplaneModeOn: true });
  await setDevControls(page, { isAirplaneModeOn: false });
}

function matchPath(prefix: string) {
  return (url: URL) => url.pathname.startsWith(prefix);
}

/** Delays matching requests until the returned function is called. */
export async function holdRequests(page: Page, pathPrefix: string) {
  let releaseRequests: () => void;
  const released = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(matchPath(pathPrefix), (route) => released.then(() => route.fallback()));
  return releaseRequests;
}

/** Answers matching requests with an API error until the returned function is called. */
export async function failRequests(page: Page, pathPrefix: string, status: number, code: string) {
  const matcher = matchPath(pathPrefix);
  await page.route(matcher, (route) => route.fulfill({ status, json: { code, message: code } }));
  return () => page.unroute(matcher);
}

/** Answers the next pull with all of the user's records, after `editPage` has changed them. */
export async function editNextPull(page: Page, editPage: (pullPage: PullPage) => void) {
  await page.route(
    matchPath('/sync/pull'),
    async (route) => {
      const response = await route.fetch({ url: route.request().url().split('?')[0] });
      const json = await response.json();
      editPage(json);
      await route.fulfill({ json });
    },
    { times: 1 },
  );
}
