import { workOrders } from '@/database/schema/workOrders';
import { buildUser, TEST_API_URL } from '@/testing/createTestContext';
import { createFakeClock } from '@/testing/fakeClock';
import { buildErrorResponse, createFakeServer, DEFAULT_HANDLERS } from '@/testing/fakeServer';
import { insertOrder } from '@/testing/insertRecords';
import { createFakePlatform } from '@/testing/platform';

import { createSessionManager } from './sessionManager';
import { addNote } from '../orders/notes';

const CREDENTIALS = { email: 'alex@example.test', password: 'correct horse' };

function respondUnauthorized() {
  return buildErrorResponse(401, 'unauthorized');
}

async function startApp(platform, apiUrl = TEST_API_URL) {
  const app = { state: null, platform, clock: createFakeClock() };
  app.manager = createSessionManager({
    platform,
    apiUrl,
    clock: app.clock,
    onStateChange: (state) => (app.state = state),
    onSyncStatusChange: jest.fn(),
  });
  await app.manager.restoreSession();
  return app;
}

async function restartApp({ manager, platform }, apiUrl) {
  await manager.close();
  return startApp(platform, apiUrl);
}

async function startSignedInApp() {
  const server = createFakeServer();
  const app = await startApp(createFakePlatform({ fetch: server.fetch }));
  await app.manager.signIn(CREDENTIALS);
  await app.clock.advanceTime(1000);
  return { app, server };
}

async function addUnsentNote({ state: { context } }) {
  const order = await insertOrder(context);
  await addNote(context, { workOrderId: order.id, text: 'Fuse replaced' });
}

async function expireSession({ app, server }) {
  server.handlers['/sync/pull'] = respondUnauthorized;
  server.handlers['/auth/refresh'] = respondUnauthorized;
  await app.state.context.sync.syncNow();
  Object.assign(server.handlers, DEFAULT_HANDLERS);
}

test('wrong credentials leave the app signed out', async () => {
  const server = createFakeServer();
  server.handlers['/auth/login'] = () => buildErrorResponse(401, 'invalid_credentials');
  const app = await startApp(createFakePlatform({ fetch: server.fetch }));

  await expect(app.manager.signIn(CREDENTIALS)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
  expect(app.state.status).toBe('signed_out');
});

test('a cold start restores the session offline', async () => {
  const { app } = await startSignedInApp();
  app.platform.fake.setOnline(false);

  const { state } = await restartApp(app);

  expect(state).toMatchObject({ status: 'signed_in', context: { user: buildUser() } });
});

test("a build for another server does not use this server's session", async () => {
  const { app } = await startSignedInApp();

  const { state } = await restartApp(app, 'https://other.example.test');

  expect(state.status).toBe('signed_out');
});

test('an unreadable secure store is read again on the next foreground', async () => {
  const { app } = await startSignedInApp();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.platform.secureStore, 'getItem').mockRejectedValueOnce(new Error('Locked'));
  const restartedApp = await restartApp(app);

  app.platform.fake.setForeground(true);
  await restartedApp.clock.advanceTime(0);

  expect(restartedApp.state.status).toBe('signed_in');
});

test('an expired session stays usable after a restart', async () => {
  const fixture = await startSignedInApp();
  await expireSession(fixture);
  await addUnsentNote(fixture.app);

  const { state } = await restartApp(fixture.app);

  expect(state.status).toBe('expired');
  expect(await state.context.database.reader.$count(workOrders)).toBe(1);
});

test('signing in after expiry sends the work that was kept', async () => {
  const { app, server } = await startSignedInApp();
  await expireSession({ app, server });
  await addUnsentNote(app);
  await app.clock.advanceTime(1000);

  await app.manager.signIn(CREDENTIALS);
  await app.clock.advanceTime(0);

  expect(server.listPushedItems()).toMatchObject([{ entity: 'orderNote' }]);
});

test("signing out keeps unsent work for the user's next sign-in", async () => {
  const { app, server } = await startSignedInApp();
  await addUnsentNote(app);
  await app.manager.signOut();

  await app.manager.signIn(CREDENTIALS);
  await app.clock.advanceTime(0);

  expect(server.listPushedItems()).toMatchObject([{ entity: 'orderNote' }]);
});

test('signing out revokes the refresh token', async () => {
  const { app, server } = await startSignedInApp();

  await app.manager.signOut();
  await app.clock.advanceTime(0);

  expect(server.listInputs('/auth/logout')).toEqual([{ refreshToken: 'refresh-1' }]);
});

test("a second user neither sees nor sends the first user's work", async () => {
  const { app, server } = await startSignedInApp();
  await addUnsentNote(app);
  await app.manager.signOut();
  server.handlers['/auth/login'] = () => ({
    ...DEFAULT_HANDLERS['/auth/login'](),
    user: buildUser({ id: 'second-user' }),
  });

  await app.manager.signIn(CREDENTIALS);
  await app.clock.advanceTime(1000);

  expect(await app.state.context.database.reader.$count(workOrders)).toBe(0);
  expect(server.listPushedItems()).toEqual([]);
});

test('a late refresh response does not undo a sign-out', async () => {
  const { app, server } = await startSignedInApp();
  server.handlers['/sync/pull'] = respondUnauthorized;
  server.handlers['/auth/refresh'] = async () => {
    await app.manager.signOut();
    return DEFAULT_HANDLERS['/auth/refresh']();
  };
  await app.state.context.sync.syncNow();
  await app.clock.advanceTime(1000);

  const { state } = await restartApp(app);

  expect(state.status).toBe('signed_out');
});

test('notices when an admin turns self-install off', async () => {
  const { app, server } = await startSignedInApp();
  server.handlers['/sync/pull'] = () => buildErrorResponse(403, 'self_install_disabled');
  server.handlers['/auth/me'] = () =>
    buildUser({ role: 'self_installer', featureSelfInstall: false });

  await app.clock.advanceTime(60_000);

  expect(app.state.status).toBe('self_install_disabled');
});
