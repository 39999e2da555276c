import { defineConfig } from '@playwright/test';

import { getBrowserUrl } from './dev/stack/settings';
import { findChromium } from './e2e/support/chromium';
import { e2eSettings, READY_MESSAGE } from './e2e/support/settings';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: getBrowserUrl(e2eSettings),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    trace: { mode: 'retain-on-failure', screenshots: false },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'exec node --import tsx e2e/support/serve.ts',
    wait: { stdout: new RegExp(READY_MESSAGE) },
    timeout: 900_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
