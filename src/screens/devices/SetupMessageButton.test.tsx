import { screen, waitFor } from '@testing-library/react-native';

import { buildChecks, createTrackerFixture } from '@/testing/createTrackerFixture';
import { insertDiagnosticRun } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const PHONE_NUMBER = '+447700900123';
const EXPECTED_MESSAGE = { phoneNumber: PHONE_NUMBER, body: '  setparam 2001:iot.example' };

async function renderNeverConnected() {
  const fixture = await createTrackerFixture();
  const { context, server, order, device } = fixture;
  const checks = buildChecks({ last_report: { remediationKey: 'never_connected' } });
  await insertDiagnosticRun(context, device, { checks, passed: false });
  server.handlers[`/devices/${device.id}/setup-message`] = ({ apn }) => ({
    text: `  setparam 2001:${apn}`,
  });
  await renderApp(context, { name: 'Diagnostics', params: { workOrderId: order.id } });
  return fixture;
}

async function submitSetupForm({ phoneNumber = '+44 7700 900123', apn = 'iot.example' } = {}) {
  await pressButton('Send set-up SMS');
  await fillField('SIM phone number', phoneNumber);
  await fillField('APN', apn);
  await pressButton('Open SMS');
}

function waitForSms() {
  return screen.findByText(/Once it is sent/);
}

test('asks for the number and APN, and opens the SMS app', async () => {
  const { context } = await renderNeverConnected();

  await submitSetupForm();

  await waitForSms();
  expect(context.platform.fake.openedMessages).toEqual([EXPECTED_MESSAGE]);
});

test('opens the SMS app in one tap once the number and APN are known', async () => {
  const { context } = await renderNeverConnected();
  await submitSetupForm();
  await waitForSms();
  await screen.findByText(`To ${PHONE_NUMBER} · APN iot.example`);

  await pressButton('Send set-up SMS');

  await waitFor(() => expect(context.platform.fake.openedMessages[1]).toEqual(EXPECTED_MESSAGE));
});

test.each([
  [{ phoneNumber: '' }, /Enter the whole number/],
  [{ apn: 'iot;2004:other' }, /Use up to 32 letters/],
])('refuses %j', async (values, expectedError) => {
  await renderNeverConnected();

  await submitSetupForm(values);

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test('says when the phone has no SMS app', async () => {
  const { context } = await renderNeverConnected();
  context.platform.links.openSms = () => Promise.reject(new Error('No activity found'));

  await submitSetupForm();

  expect(await screen.findByText(/This phone has no SMS app/)).toBeOnTheScreen();
});
