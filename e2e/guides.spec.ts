import { expect, type Page, test } from '@playwright/test';

import {
  followGuide,
  getButton,
  getTextField,
  getVisibleText,
  goBack,
  HARDWIRED_TEMPLATE_NAME,
  OBD_TEMPLATE_NAME,
  openTab,
  passDiagnostics,
  prepareOrder,
  signAndComplete,
} from './flows';
import { readOpenedPdfText } from './support';

async function applyTemplateSettings(page: Page) {
  await getButton(page, /^Configure/).click();
  await getButton(page, 'Apply kit settings').click();
  await expect(getVisibleText(page, 'Kit settings applied')).toBeVisible();
}

async function configureAndDiagnose(page: Page) {
  await applyTemplateSettings(page);
  await goBack(page);
  await passDiagnostics(page);
  await getButton(page, 'Continue').click();
}

async function leaveCalibration(page: Page) {
  await goBack(page);
  await expect(getVisibleText(page, 'Kit settings applied')).toBeVisible();
  await goBack(page);
}

async function calibrateProbe(page: Page) {
  await applyTemplateSettings(page);
  await getButton(page, 'Calibrate Temperature probe 1').click();
  await getTextField(page, 'Reference thermometer').fill('4.2');
  await getButton(page, 'Read probe and save').click();
  await expect(page.getByRole('heading', { name: /^Offset/ })).toBeVisible();
  await leaveCalibration(page);
}

async function calibrateTank(page: Page) {
  await applyTemplateSettings(page);
  await getButton(page, 'Calibrate Fuel sensor 1').click();
  for (const [index, litres] of ['0', '50', '100', '150', '200'].entries()) {
    await getTextField(page, 'Litres in the tank').fill(litres);
    await getButton(page, 'Read and add row').click();
    await expect(page.getByRole('heading', { name: `${index + 1} row` })).toBeVisible();
  }
  await leaveCalibration(page);
}

const GUIDES = [
  {
    name: HARDWIRED_TEMPLATE_NAME,
    actionsByStepId: { 'test-tracker': configureAndDiagnose },
    expectedPatterns: [/Ignition input Off, on, off Off, on, off Passed/],
  },
  {
    name: OBD_TEMPLATE_NAME,
    actionsByStepId: { 'test-tracker': configureAndDiagnose },
    expectedPatterns: [/2\. Photo of the tracker in the socket/],
  },
  {
    name: 'Fridge temperature probe',
    actionsByStepId: { 'calibrate-probe': calibrateProbe },
    expectedPatterns: [/probe 1 4\.2 °C -35 to 50 °C Passed/, /4\.6 °C 4\.2 °C -0\.4 °C/],
  },
  {
    name: 'Fuel level sensor',
    actionsByStepId: { 'calibrate-tank': calibrateTank },
    expectedPatterns: [
      /Fuel sensor 1 \d+ \(200 L\)/,
      /Litres 0 50 100 150 200 Raw reading( \d+){5}/,
    ],
  },
  {
    name: 'Driver ID and door sensor',
    actionsByStepId: { 'test-key-and-door': configureAndDiagnose },
    expectedPatterns: [
      /Door switch( Closed, open, closed){2} Passed/,
      /Driver key( Absent, present){2} Passed/,
    ],
  },
];

for (const { name, actionsByStepId, expectedPatterns } of GUIDES) {
  test(`guide: ${name}`, async ({ page }) => {
    test.slow();
    const { imei, template } = await prepareOrder(page, { templateName: name });

    await followGuide(page, template, { actionsByStepId });
    await signAndComplete(page);
    await expect(getVisibleText(page, 'Report ready')).toBeVisible();
    await getButton(page, 'Done').click();
    await openTab(page, 'Reports');

    const pdfText = await readOpenedPdfText(getButton(page, 'Open report'));
    const reportText = pdfText.replaceAll(/\s+/g, ' ');
    for (const pattern of [imei, 'Installed and tested', 'Kit settings', ...expectedPatterns]) {
      expect(reportText).toMatch(pattern);
    }
    const requirements = template.steps.flatMap((step) => step.requirements);
    expect(requirements.filter(({ label }) => !reportText.includes(label))).toEqual(
      requirements.filter(({ internal }) => internal),
    );
  });
}
