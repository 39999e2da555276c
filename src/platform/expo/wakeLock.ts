import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function acquireWakeLock(): () => void {
  const tag = randomUUID();
  // Both calls reject while Android has no current activity.
  const activation = activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(console.warn);
}
