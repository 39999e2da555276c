import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network';

jest.mock('expo-network');

it('is online on a network without internet access', async () => {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: true, isInternetReachable: false });

  expect(await network.getIsOnline()).toBe(true);
});

it('does not report a repeated state', () => {
  const listener = jest.fn();
  network.addListener(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;

  [false, false, true, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
