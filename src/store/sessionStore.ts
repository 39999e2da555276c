import { Mutex } from 'async-mutex';
import { create } from 'zustand';

import { systemClock } from '@/domain/clock';
import { i18n } from '@/i18n';
import type { PlatformServices } from '@/platform';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';
import type { SessionState } from '@/services/session/userSession';

import { useSyncStatusStore } from './syncStatusStore';

type SessionStore = SessionState & Pick<SessionManager, 'signIn' | 'signOut'>;

const mutex = new Mutex();
let manager: SessionManager | null = null;
let referenceCount = 0;

async function getManager(): Promise<SessionManager> {
  await mutex.waitForUnlock();
  if (!manager) throw new Error('retainSession must be called before signIn or signOut');
  return manager;
}

export const useSessionStore = create<SessionStore>()(() => ({
  status: 'restoring',
  context: null,
  signIn: async (credentials) => (await getManager()).signIn(credentials),
  signOut: async () => (await getManager()).signOut(),
}));

useSessionStore.subscribe(({ context }) => {
  i18n.setDefaultNamespace(context?.user.role === 'self_installer' ? 'selfInstall' : 'translation');
});

/**
 * Restores the session and keeps it open until the matching `releaseSession`. The app and the
 * background task can run in one process, and must share one connection and one sync engine.
 */
export function retainSession(platform: PlatformServices, apiUrl: string): Promise<void> {
  return mutex.runExclusive(() => {
    referenceCount += 1;
    manager ??= createSessionManager({
      platform,
      apiUrl: apiUrl.replace(/\/$/, ''),
      clock: systemClock,
      onStateChange: (state) => useSessionStore.setState(state),
      onSyncStatusChange: (changes) => useSyncStatusStore.setState(changes),
    });
    return manager.restoreSession();
  });
}

export function releaseSession(): Promise<void> {
  return mutex.runExclusive(async () => {
    referenceCount -= 1;
    if (referenceCount > 0) return;
    const closingManager = manager;
    manager = null;
    await closingManager?.close();
  });
}
