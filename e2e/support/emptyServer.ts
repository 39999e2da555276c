import { test as baseTest } from '@playwright/test';

import { e2eSettings } from './settings';
import { startEmptyStack } from '../../dev/stack/emptyStack';
import { getUrl, type StackSettings } from '../../dev/stack/settings';
import { buildTestSettings } from '../../dev/stack/testSettings';

const { app, simulator } = e2eSettings.ports;
const baseSettings = buildTestSettings('empty', simulator);
// Its three server ports follow those of the seeded stack, whose app it shares.
const settings = { ...baseSettings, ports: { ...baseSettings.ports, app } };

/** Its ports are fixed, so only one test of a run can use the `emptyServer` fixture. */
export const test = baseTest.extend<{ emptyServer: StackSettings }>({
  emptyServer: async ({ page }, runTest) => {
    const stopStack = await startEmptyStack(settings);
    // The bundle has the address of the seeded API built in.
    const seededUrl = getUrl(e2eSettings, 'api');
    await page.route(`${seededUrl}/**`, (route, request) =>
      route.continue({ url: request.url().replace(seededUrl, getUrl(settings, 'api')) }),
    );
    await runTest(settings);
    await stopStack();
  },
});
