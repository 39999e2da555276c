import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { PositionResult } from '@/platform';

import { locationPermission } from './permissions';
import { rejectOnAbort } from './rejectOnAbort';

export async function getPosition(timeoutMs: number): Promise<PositionResult> {
  try {
    if (!(await locationPermission.requestAccess())) return { status: 'denied' };
    const { coords } = await rejectOnAbort(
      getCurrentPositionAsync({ accuracy: Accuracy.High }),
      AbortSignal.timeout(timeoutMs),
    );
    const { latitude, longitude, accuracy } = coords;
    return { status: 'located', position: { latitude, longitude, accuracyMeters: accuracy } };
  } catch {
    return { status: 'unavailable' };
  }
}
