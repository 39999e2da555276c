import { once } from 'node:events';

import { createFakePlatform } from '@/testing/platform';

import { addAirplaneMode } from './airplaneMode';
import { useDevControls } from './devControls';

const URL = 'https://api.example.com/media';
const TRANSFER = { url: URL, path: 'photo.jpg', headers: {} };

beforeEach(() => useDevControls.setState({ isAirplaneModeOn: false }));

it.each([
  ['a request', (platform) => platform.fetch(URL)],
  ['an upload', (platform) => platform.files.uploadFile(TRANSFER)],
  ['a download', (platform) => platform.files.downloadFile(TRANSFER)],
])('fails %s without sending it', async (_description, sendRequest) => {
  const fetch = jest.fn();
  const platform = addAirplaneMode(createFakePlatform({ fetch }));
  useDevControls.setState({ isAirplaneModeOn: true });

  await expect(sendRequest(platform)).rejects.toThrow('airplane mode');
  expect(fetch).not.toHaveBeenCalled();
});

it('aborts a request that is in flight', async () => {
  const fetch = (_url, { signal }) => once(signal, 'abort').then(() => signal.throwIfAborted());
  const response = addAirplaneMode(createFakePlatform({ fetch })).fetch(URL);

  useDevControls.setState({ isAirplaneModeOn: true });

  await expect(response).rejects.toThrow('airplane mode');
});

it('reports a reconnection when it is turned off', async () => {
  useDevControls.setState({ isAirplaneModeOn: true });
  const { network } = addAirplaneMode(createFakePlatform());
  const isOnline = new Promise((resolve) => network.addListener(resolve));

  useDevControls.setState({ isAirplaneModeOn: false });

  expect(await isOnline).toBe(true);
});
