import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import type { Permission } from '@/platform';

type PermissionCall = () => Promise<{ granted: boolean; canAskAgain: boolean }>;

function createPermission(getResponse: PermissionCall, request: PermissionCall): Permission {
  return {
    getStatus: async () => {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestAccess: async () => (await request()).granted,
  };
}

export const cameraPermission = createPermission(
  getCameraPermissionsAsync,
  requestCameraPermissionsAsync,
);

export const locationPermission = createPermission(
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
);
