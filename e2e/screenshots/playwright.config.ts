import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/settings';
import e2eConfig from '../../playwright.config';

export default defineConfig({
  ...e2eConfig,
  testDir: '.',
  testIgnore: [],
  timeout: 360_000,
  expect: { timeout: 30_000 },
  use: { ...e2eConfig.use, actionTimeout: 30_000, trace: 'off', reducedMotion: 'reduce' },
  webServer: { ...e2eConfig.webServer, cwd: ROOT_DIRECTORY },
});
