import { expect, type Locator, type Page } from '@playwright/test';

import type { GuideTemplate } from '@/api/types';
import type { Requirement } from '@/database/schema/library';

import { drawSignature } from '../support';
import { getButton, getVisibleText } from './locators';

export const NOTE_TEXT = 'Left of the steering column';

async function takePhoto(page: Page, label: string) {
  await getButton(page, 'Take photo').first().click();
  await expect(getButton(page, `View: ${label}`)).toBeVisible();
}

async function tapAndFill(textField: Locator, text: string) {
  await textField.click();
  await textField.fill(text);
}

async function fillRequirement(
  page: Page,
  { type, label, min, max, options, prefill }: Requirement,
) {
  const textField = page.getByRole('textbox', { name: label });
  if (type === 'photo') await takePhoto(page, label);
  if (type === 'check') await page.getByRole('checkbox', { name: label }).click();
  if (type === 'number') await tapAndFill(textField, String(min + (max - min) / 10));
  if (type === 'note') await tapAndFill(textField, NOTE_TEXT);
  if (type === 'serial' && prefill === null) await tapAndFill(textField, 'SL-204816');
  if (type === 'choice') {
    const group = page.getByRole('radiogroup', { name: label });
    await group.getByRole('radio', { name: options[0], exact: true }).click();
  }
}

export async function runDiagnostics(page: Page) {
  await getButton(page, /^Diagnostics/).click();
  await getButton(page, 'Run').click();
}

export async function passDiagnostics(page: Page) {
  await runDiagnostics(page);
  await expect(getVisibleText(page, 'All checks passed')).toBeVisible();
}

/**
 * Fills every input, optional ones too, and ends on the Complete screen. A function in
 * `actionsByStepId` runs instead of that step's diagnostics.
 */
export async function followGuide(
  page: Page,
  { steps }: GuideTemplate,
  { skipDiagnostics = false, actionsByStepId = {} } = {},
) {
  await getButton(page, /^(Start|Resume) (intervention|installation)$/).click();
  for (const step of steps) {
    await expect(page.getByRole('heading', { name: step.title, exact: true })).toBeVisible();
    if (step.id in actionsByStepId) {
      await actionsByStepId[step.id](page);
    } else if (step.action === 'test_device' && !skipDiagnostics) {
      await passDiagnostics(page);
      await getButton(page, 'Continue').click();
    }
    for (const requirement of step.requirements) await fillRequirement(page, requirement);
    await getButton(page, /^(Next|Finish)$/).click();
  }
}

export async function addSignature(page: Page) {
  await getButton(page, 'Tap to sign').click();
  await drawSignature(page);
  await getButton(page, 'Save signature').click();
}

export async function signAndComplete(page: Page) {
  await expect(getVisibleText(page, 'Location found')).toBeVisible();
  await addSignature(page);
  await getButton(page, 'Complete intervention').click();
  await expect(page.getByRole('heading', { name: 'Completed' })).toBeVisible();
}
