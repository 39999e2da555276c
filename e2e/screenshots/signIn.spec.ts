import { test } from '@playwright/test';

import { getButton, getTextField } from '../flows';
import { getTestLogin, setAirplaneMode, signIn } from '../support';
import { captureState } from './capture';
import { failRequests, signInAsSeededTechnician, triggerSync } from './setup';

test('form and its errors', async ({ page }) => {
  await page.goto('/');
  await captureState(page, 'empty', 'Sign in');
  await getButton(page, 'Sign in').click();
  await captureState(page, 'field-errors', 'Enter your password.');

  await getTextField(page, 'E-mail').fill('sam@example.com');
  await page.getByLabel('Password', { exact: true }).fill('wrong-password');
  await getButton(page, 'Sign in').click();
  await captureState(page, 'wrong-credentials', /^Wrong e-mail/);

  await failRequests(page, '/auth/login', 429, 'too_many_attempts');
  await getButton(page, 'Sign in').click();
  await captureState(page, 'too-many-attempts', /^Too many attempts/);

  await setAirplaneMode(page, true);
  await getButton(page, 'Sign in').click();
  await captureState(page, 'unreachable', /^The server cannot be reached/);
});

test('expired session', async ({ page }) => {
  await signInAsSeededTechnician(page);
  await failRequests(page, '/sync', 401, 'unauthorized');
  await failRequests(page, '/auth', 401, 'unauthorized');
  await triggerSync(page);
  await captureState(page, 'expired-banner', /^Sign in again to sync/);
  await getButton(page, 'Sign in').click();
  await captureState(page, 'expired', 'Your session has expired');
});

test('self-install not enabled', async ({ page }) => {
  await signIn(page, getTestLogin('disabled.customer@example.com'));
  await captureState(page, 'self-install-disabled', 'Self-install is not enabled');
});
