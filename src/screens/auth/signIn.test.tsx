import { act, configure, renderAsync, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { useSessionStore } from '@/store/sessionStore';
import { buildUser, TEST_API_URL } from '@/testing/createTestContext';
import { buildErrorResponse, createFakeServer, DEFAULT_HANDLERS } from '@/testing/fakeServer';
import { insertOrder } from '@/testing/insertRecords';
import { fillField, pressButton } from '@/testing/interactions';
import { createFakePlatform } from '@/testing/platform';

// Signing in opens and migrates a database, which can exceed the default timeout of 1 s.
configure({ asyncUtilTimeout: 10_000 });

const PASSWORD = 'correct-password';

let server;
let platform;
let user;

beforeEach(async () => {
  user = buildUser();
  server = createFakeServer();
  server.handlers['/auth/me'] = () => user;
  server.handlers['/auth/login'] = ({ password }) =>
    password === PASSWORD
      ? { accessToken: 'access-1', refreshToken: 'refresh-1', user }
      : buildErrorResponse(401, 'invalid_credentials');
  platform = createFakePlatform({ fetch: server.fetch });
  await renderAsync(<App platform={platform} apiUrl={TEST_API_URL} />);
});

async function submitCredentials({ email = 'alex@example.test', password = PASSWORD } = {}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

describe('SignInScreen', () => {
  test('leads to the work orders', async () => {
    await submitCredentials();

    expect(await screen.findByText('No work orders yet – create one')).toBeOnTheScreen();
  });

  test('trims the e-mail and sends the password as typed', async () => {
    await submitCredentials({ email: ' alex@example.test ', password: ' spaced ' });

    await screen.findByText(/Wrong e-mail or password/);
    expect(server.listInputs('/auth/login')).toEqual([
      { email: 'alex@example.test', password: ' spaced ' },
    ]);
  });

  test('shows field errors without sending a request', async () => {
    await submitCredentials({ email: 'alex', password: '' });

    expect(await screen.findByText(/does not look like an e-mail/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.listInputs('/auth/login')).toEqual([]);
  });

  test('keeps the e-mail after wrong credentials', async () => {
    await submitCredentials({ password: 'incorrect' });

    expect(await screen.findByText(/Wrong e-mail or password/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.test');
  });

  test('reports throttling', async () => {
    server.handlers['/auth/login'] = () => buildErrorResponse(429, 'too_many_attempts');

    await submitCredentials();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  test('reports an unreachable server', async () => {
    platform.fake.setOnline(false);

    await submitCredentials();

    expect(await screen.findByText(/server cannot be reached/)).toBeOnTheScreen();
  });

  test('unmasks the password on request', async () => {
    expect(await screen.findByLabelText('Password')).toHaveProp('secureTextEntry', true);

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('ReauthenticateScreen', () => {
  async function expireSession() {
    server.handlers['/sync/pull'] = () => buildErrorResponse(401, 'unauthorized');
    server.handlers['/auth/refresh'] = () => buildErrorResponse(401, 'unauthorized');
    await act(() => useSessionStore.getState().context.sync.syncNow());
    server.handlers['/sync/pull'] = DEFAULT_HANDLERS['/sync/pull'];
  }

  test('resumes an expired session with its local orders', async () => {
    await submitCredentials();
    await screen.findByText('Up to date');
    await act(() => insertOrder(useSessionStore.getState().context));
    await expireSession();

    await pressButton('Sign in');
    await fillField('Password', PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('AB-123-CD')).toBeOnTheScreen();
  });
});

describe('SelfInstallDisabledScreen', () => {
  beforeEach(async () => {
    user = buildUser({ role: 'self_installer', featureSelfInstall: false });
    await submitCredentials();
    await screen.findByText('Self-install is not enabled');
  });

  test('says so when the flag is still off', async () => {
    await pressButton('Check again');

    expect(await screen.findByText('It is not enabled yet.')).toBeOnTheScreen();
  });

  test('leads to the work orders once the flag is on', async () => {
    user.featureSelfInstall = true;

    await pressButton('Check again');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('signs out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});
