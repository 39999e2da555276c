import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { useSessionStore } from '@/store/sessionStore';
import { buildUser, TEST_API_URL } from '@/testing/createTestContext';
import { insertOrder } from '@/testing/insertRecords';
import { createFakePlatform } from '@/testing/platform';

const PASSWORD = 'correct-password';
const EMPTY_PULL_PAGE = {
  cursor: '1',
  epoch: '1',
  hasMore: false,
  remainingCount: 0,
  tombstones: [],
  workOrders: [],
  companies: [],
  vehicles: [],
  devices: [],
  templates: [],
  libraryDocuments: [],
};

let server;
let platform;

function buildErrorResponse(status, code) {
  return Response.json({ code, message: code }, { status });
}

async function handleRequest(request) {
  const { pathname } = new URL(request.url);
  if (pathname === '/auth/login') {
    const credentials = await request.json();
    server.loginRequests.push(credentials);
    if (server.isThrottled) return buildErrorResponse(429, 'too_many_attempts');
    if (credentials.password !== PASSWORD) return buildErrorResponse(401, 'invalid_credentials');
    server.areTokensRevoked = false;
    return Response.json({ accessToken: 'access', refreshToken: 'refresh', user: server.user });
  }
  if (server.areTokensRevoked) return buildErrorResponse(401, 'unauthorized');
  return Response.json(pathname === '/auth/me' ? server.user : EMPTY_PULL_PAGE);
}

beforeEach(async () => {
  server = { user: buildUser(), loginRequests: [], isThrottled: false, areTokensRevoked: false };
  platform = createFakePlatform({ fetch: handleRequest });
  await renderAsync(<App platform={platform} apiUrl={TEST_API_URL} />);
});

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function submitCredentials({ email = 'alex@example.test', password = PASSWORD } = {}) {
  await userEvent.paste(await screen.findByLabelText('E-mail'), email);
  await userEvent.paste(screen.getByLabelText('Password'), password);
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
    expect(server.loginRequests).toEqual([{ email: 'alex@example.test', password: ' spaced ' }]);
  });

  test('shows field errors without sending a request', async () => {
    await submitCredentials({ email: 'alex', password: '' });

    expect(await screen.findByText(/does not look like an e-mail/)).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
    expect(server.loginRequests).toEqual([]);
  });

  test('keeps the e-mail after wrong credentials', async () => {
    await submitCredentials({ password: 'incorrect' });

    expect(await screen.findByText(/Wrong e-mail or password/)).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.test');
  });

  test('reports throttling', async () => {
    server.isThrottled = true;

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
  test('resumes an expired session with its local orders', async () => {
    await submitCredentials();
    await screen.findByText('Up to date');
    await act(() => insertOrder(useSessionStore.getState().context));
    server.areTokensRevoked = true;
    await act(async () => platform.fake.setForeground(true));

    await pressButton('Sign in');
    await userEvent.paste(await screen.findByLabelText('Password'), PASSWORD);
    await pressButton('Sign in');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
    expect(screen.getByText('AB-123-CD')).toBeOnTheScreen();
  });
});

describe('SelfInstallDisabledScreen', () => {
  beforeEach(async () => {
    server.user = buildUser({ role: 'self_installer', featureSelfInstall: false });
    await submitCredentials();
    await screen.findByText('Self-install is not enabled');
  });

  test('says so when the flag is still off', async () => {
    await pressButton('Check again');

    expect(await screen.findByText('It is not enabled yet.')).toBeOnTheScreen();
  });

  test('leads to the work orders once the flag is on', async () => {
    server.user.featureSelfInstall = true;

    await pressButton('Check again');

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });

  test('signs out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});
