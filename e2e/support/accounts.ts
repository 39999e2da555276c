import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { e2eSettings } from './settings';
import { FIRSTFIX, runPython } from '../../dev/stack/server';
import type { StackSettings } from '../../dev/stack/settings';
import testData from '../../dev/test-data.json';

interface Login {
  email: string;
  password: string;
}

export function getTestLogin(email: string): Login {
  const login = testData.logins.find((candidate) => candidate.email === email);
  if (!login) throw new Error(`dev/test-data.json has no login with email "${email}"`);
  return login;
}

export function createLogin(): Login {
  return { email: `user.${randomUUID().slice(0, 8)}@example.com`, password: randomUUID() };
}

/** Tests run in parallel on one database, so a test that changes orders needs its own account. */
export function createTechnician(): Login {
  const login = createLogin();
  const options = [login.email, `--password=${login.password}`, '--name=Alex Moreau'];
  runPython(e2eSettings, FIRSTFIX, 'create-user', ...options);
  return login;
}

export function createAdminUser(settings: StackSettings): Login {
  const login = createLogin();
  const options = [login.email, `--password=${login.password}`, '--name=Robin Hale'];
  runPython(settings, FIRSTFIX, 'create-user', '--role=admin', ...options);
  return login;
}

/** Also creates the account's order for `plate`, and a tracker with `imei` in its company's stock. */
export function createSelfInstaller(plate: string, imei: string): Login {
  const login = createLogin();
  const script = 'dev/stack/create_self_installer.py';
  runPython(e2eSettings, script, login.email, login.password, plate, imei);
  return login;
}

export async function signIn(page: Page, login: Login) {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(login.email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(login.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(passwordField).toBeHidden();
}
