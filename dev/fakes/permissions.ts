import type { Permission, PositionResult } from '@/platform';

import { useDevControls } from '../devControls';
import testData from '../test-data.json';

function createPermission(controlName: 'isCameraDenied' | 'isLocationDenied'): Permission {
  const isDenied = (): boolean => useDevControls.getState()[controlName];
  return {
    getStatus: async () => {
      if (useDevControls.getState().isPermissionUndetermined) return 'undetermined';
      return isDenied() ? 'denied' : 'granted';
    },
    requestAccess: async () => {
      useDevControls.setState({ isPermissionUndetermined: false });
      return !isDenied();
    },
  };
}

export const cameraPermission = createPermission('isCameraDenied');
export const locationPermission = createPermission('isLocationDenied');

export async function getPosition(): Promise<PositionResult> {
  if (!(await locationPermission.requestAccess())) return { status: 'denied' };
  return { status: 'located', position: testData.location };
}
