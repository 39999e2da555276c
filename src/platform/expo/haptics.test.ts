import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { playHaptic } from './haptics';

jest.mock('expo-haptics');

it.each([
  ['success', NotificationFeedbackType.Success],
  ['error', NotificationFeedbackType.Error],
])('plays the system feedback for %s', (kind, expectedType) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  playHaptic(kind);

  expect(notificationAsync).toHaveBeenCalledWith(expectedType);
});
