import { addExtraPhoto, enqueueCompletion } from '@/testing/createSyncFixture';
import { TEST_API_URL } from '@/testing/createTestContext';
import { createFakeServer } from '@/testing/fakeServer';
import { insertOrder } from '@/testing/insertRecords';
import { createFakePlatform } from '@/testing/platform';

import { runBackgroundSync } from './backgroundSync';
import { releaseSession, retainSession, useSessionStore } from './sessionStore';

async function startSignedInApp() {
  const server = createFakeServer();
  const platform = createFakePlatform({ fetch: server.fetch });
  jest.spyOn(platform, 'openSqlite');
  await retainSession(platform, TEST_API_URL);
  await useSessionStore
    .getState()
    .signIn({ email: 'alex@example.test', password: 'correct horse' });
  return { server, platform, context: useSessionStore.getState().context };
}

test('sends files and the completion while the app is not running', async () => {
  const { server, platform, context } = await startSignedInApp();
  platform.fake.setOnline(false);
  const order = await insertOrder(context);
  await addExtraPhoto(context, order.id);
  await enqueueCompletion(context, order.id);
  await releaseSession();
  platform.fake.setOnline(true);

  await runBackgroundSync(platform, TEST_API_URL);

  expect(server.listPushedItems().map((item) => item.entity)).toEqual(['attachment', 'completion']);
});

test("shares the running app's connection and leaves it open", async () => {
  const { platform } = await startSignedInApp();

  await runBackgroundSync(platform, TEST_API_URL);
  const { status } = useSessionStore.getState();
  await releaseSession();

  expect(status).toBe('signed_in');
  expect(platform.openSqlite).toHaveBeenCalledTimes(1);
});
