import { Accuracy, getCurrentPositionAsync } from 'expo-location';

import type { PositionOptions, PositionResult } from '@/platform';

import { locationPermission } from './permissions';
import { rejectOnAbort } from './rejectOnAbort';

export async function getPosition(
  timeoutMs: number,
  { mayPrompt = true }: PositionOptions = {},
): Promise<PositionResult> {
  try {
    const isGranted = mayPrompt
      ? await locationPermission.requestAccess()
      : (await locationPermission.getStatus()) === 'granted';
    if (!isGranted) return { status: 'denied' };
    const { coords } = await rejectOnAbort(
      getCurrentPositionAsync({ accuracy: Accuracy.High, mayShowUserSettingsDialog: mayPrompt }),
      AbortSignal.timeout(timeoutMs),
    );
    const { latitude, longitude, accuracy } = coords;
    return { status: 'located', position: { latitude, longitude, accuracyMeters: accuracy } };
  } catch {
    return { status: 'unavailable' };
  }
}
