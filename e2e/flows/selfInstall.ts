import type { Page } from '@playwright/test';

import { createImei, createSelfInstaller, signIn } from '../support';
import { OBD_TEMPLATE_NAME } from './orders';
import { fetchTemplate } from './serverRecords';

export async function signInAsNewSelfInstaller(page: Page) {
  const imei = createImei();
  const plate = `SI-${imei.slice(-6)}`;
  const login = createSelfInstaller(plate, imei);
  await signIn(page, login);
  const { steps } = await fetchTemplate(login, OBD_TEMPLATE_NAME);
  return { imei, plate, steps: steps.filter((step) => step.selfInstallVisible) };
}
