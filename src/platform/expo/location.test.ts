import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { getPosition } from './location';

jest.mock('expo-location');

beforeEach(() => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: true });
});

it('returns the position with its accuracy', async () => {
  const coords = { latitude: 53.4, longitude: -2.3, accuracy: 6 };
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords });

  expect(await getPosition(1_000)).toEqual({
    status: 'located',
    position: { latitude: 53.4, longitude: -2.3, accuracyMeters: 6 },
  });
});

it('reports a denied permission', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ granted: false });

  expect(await getPosition(1_000)).toEqual({ status: 'denied' });
});

it('does not request the permission when mayPrompt is false', async () => {
  jest
    .mocked(getForegroundPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: true });

  expect(await getPosition(1_000, { mayPrompt: false })).toEqual({ status: 'denied' });
});

it('is unavailable when no fix arrives before the timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => {}));

  expect(await getPosition(5)).toEqual({ status: 'unavailable' });
});

it('is unavailable when location services are off', async () => {
  jest
    .mocked(getCurrentPositionAsync)
    .mockRejectedValue(new Error('Location services are disabled'));

  expect(await getPosition(1_000)).toEqual({ status: 'unavailable' });
});
