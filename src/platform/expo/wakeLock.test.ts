import { setImmediate } from 'node:timers/promises';

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acquireWakeLock } from './wakeLock';

jest.mock('expo-keep-awake');
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

it('keeps the screen on while another lock is held', async () => {
  const activeTags = new Set();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirstLock = acquireWakeLock();
  acquireWakeLock();

  releaseFirstLock();
  await setImmediate();

  expect(activeTags.size).toBe(1);
});
