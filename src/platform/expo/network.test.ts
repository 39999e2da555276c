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

it.each([{ type: 'CELLULAR' }, { isInternetReachable: true }])(
  'reports the change %j of a connected network',
  (change) => {
    const listener = jest.fn();
    network.addListener(listener);
    const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
    const state = { type: 'WIFI', isConnected: true, isInternetReachable: false };

    emitState(state);
    emitState({ ...state, ...change });

    expect(listener.mock.calls).toEqual([[true], [true]]);
  },
);
