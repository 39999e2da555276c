import type { PlatformServices } from '@/platform';

import { releaseSession, retainSession, useSessionStore } from './sessionStore';

/** The background task's body. It needs no mounted component. */
export async function runBackgroundSync(platform: PlatformServices, apiUrl: string): Promise<void> {
  try {
    await retainSession(platform, apiUrl);
    await useSessionStore.getState().context?.sync.syncNow();
  } finally {
    await releaseSession();
  }
}
