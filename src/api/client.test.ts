import { createTestContext } from '@/testing/createTestContext';
import { buildErrorResponse, buildPullPage, createFakeServer } from '@/testing/fakeServer';

import { pullPage } from './sync';

async function createFixture(handlePull) {
  const server = createFakeServer();
  server.handlers['/sync/pull'] = handlePull;
  return { server, ...(await createTestContext({ fetch: server.fetch })) };
}

function requireRefreshedToken(_input, request) {
  const isRefreshed = request.headers.get('Authorization') === 'Bearer access-2';
  return isRefreshed ? buildPullPage() : buildErrorResponse(401, 'unauthorized');
}

test("rejects with the API's error code and status", async () => {
  const { api } = await createFixture(() => buildErrorResponse(403, 'forbidden'));

  await expect(pullPage(api)).rejects.toMatchObject({
    code: 'forbidden',
    response: { status: 403 },
  });
});

test.each([
  ['HTML', '<html>Log in to the Wi-Fi</html>', 200],
  ['truncated JSON', '{"cursor": "a", "epoch', 200],
  ["another service's JSON", '{"ok": true}', 200],
  ['an empty body', '', 200],
  ["a proxy's 401", 'Unauthorized', 401],
  ["a proxy's 502", '<html>Bad Gateway</html>', 502],
])('treats %s as unreachable', async (_name, body, status) => {
  const { api } = await createFixture(() => new Response(body, { status }));

  await expect(pullPage(api)).rejects.toMatchObject({ code: 'unreachable' });
});

test('times out while reading a body that never ends', async () => {
  const { api, clock } = await createFixture(() => new Response(new ReadableStream()));

  const outcome = pullPage(api).catch((error) => error);
  await clock.advanceTime(45_000);

  expect(await outcome).toMatchObject({ code: 'unreachable' });
});

test('concurrent requests share one token refresh', async () => {
  const { api, server } = await createFixture(requireRefreshedToken);

  await Promise.all([pullPage(api), pullPage(api), pullPage(api)]);

  expect(server.listInputs('/auth/refresh')).toEqual([{ refreshToken: 'refresh-1' }]);
});

test('a 401 on refresh expires the session', async () => {
  const { api, server } = await createFixture(requireRefreshedToken);
  server.handlers['/auth/refresh'] = () => buildErrorResponse(401, 'unauthorized');

  await expect(pullPage(api)).rejects.toMatchObject({ code: 'session_expired' });
});

test('a lost refresh response keeps the session', async () => {
  const { api, server } = await createFixture(requireRefreshedToken);
  server.handlers['/auth/refresh'] = jest
    .fn(server.handlers['/auth/refresh'])
    .mockRejectedValueOnce(new TypeError('Response lost'));
  await pullPage(api).catch(() => {});

  await expect(pullPage(api)).resolves.toMatchObject({ epoch: 'epoch-1' });
});
