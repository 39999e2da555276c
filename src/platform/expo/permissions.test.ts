import { getCameraPermissionsAsync } from 'expo-image-picker';

import { cameraPermission } from './permissions';

jest.mock('expo-image-picker');

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the response %j to %s', async (response, expectedStatus) => {
  jest.mocked(getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await cameraPermission.getStatus()).toBe(expectedStatus);
});
