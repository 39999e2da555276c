import { screen } from '@testing-library/react-native';

import { createTestContext } from '@/testing/createTestContext';
import { fillField, pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

const CURRENT_PASSWORD = 'current-password';
const NEW_PASSWORD = 'replacement-password';

const fetch = jest.fn();

beforeEach(async () => {
  fetch.mockResolvedValue(new Response(null, { status: 204 }));
  await renderApp(await createTestContext({ fetch }), { name: 'ChangePassword' });
});

async function submitForm({ newPassword = NEW_PASSWORD, confirmation = newPassword } = {}) {
  await fillField('Current password', CURRENT_PASSWORD);
  await fillField('New password', newPassword);
  await fillField('Repeat new password', confirmation);
  await pressButton('Save new password');
}

test('sends both passwords and confirms the change', async () => {
  await submitForm();

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  const [request] = fetch.mock.lastCall;
  expect(await request.json()).toEqual({
    currentPassword: CURRENT_PASSWORD,
    newPassword: NEW_PASSWORD,
  });
});

test.each([
  ['a password of 9 characters', { newPassword: '123456789' }, /too short/],
  ['an unchanged password', { newPassword: CURRENT_PASSWORD }, /differs from the current one/],
  ['a different confirmation', { confirmation: 'mistyped-password' }, /do not match/],
])('rejects %s without sending a request', async (_description, values, expectedMessage) => {
  await submitForm(values);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

test('reports a wrong current password', async () => {
  fetch.mockResolvedValue(Response.json({ code: 'wrong_password', message: '' }, { status: 403 }));

  await submitForm();

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test('keeps the input when the server is unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await submitForm();

  expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});
