import { Mutex } from 'async-mutex';

import { logIn, logOut } from '@/api/auth';
import { createTransport } from '@/api/transport';
import type { Credentials } from '@/api/types';

import { readStoredSession, removeStoredSession, writeStoredSession } from './storedSession';
import { openUserSession, type SessionOptions, type UserSession } from './userSession';
import { INITIAL_SYNC_STATUS } from '../sync/status';

export interface SessionManager {
  /** Opens the stored session without the network. Does nothing while a session is open. */
  restoreSession: () => Promise<void>;
  /** Rejects with `ApiError`. The user of an expired session keeps their open database. */
  signIn: (credentials: Credentials) => Promise<void>;
  /** Works offline, and keeps the user's database and files for their next sign-in. */
  signOut: () => Promise<void>;
  /** Releases the database. The stored session stays. */
  close: () => Promise<void>;
}

export function createSessionManager(options: SessionOptions): SessionManager {
  const { platform, apiUrl, clock, onStateChange, onSyncStatusChange } = options;
  const transport = createTransport(apiUrl, platform.fetch, clock);
  const mutex = new Mutex();
  let userSession: UserSession | null = null;

  async function closeUserSession(status: 'restoring' | 'signed_out'): Promise<void> {
    const closingSession = userSession;
    userSession = null;
    onStateChange({ status, context: null });
    await closingSession?.close();
    onSyncStatusChange(INITIAL_SYNC_STATUS);
  }

  function restoreSession(): Promise<void> {
    return mutex.runExclusive(async () => {
      if (userSession) return;
      try {
        const storedSession = await readStoredSession(platform, apiUrl);
        if (storedSession) userSession = await openUserSession(options, storedSession);
      } catch (error) {
        console.warn('The session was not restored; retrying on the next foreground', error);
      }
      if (!userSession) onStateChange({ status: 'signed_out', context: null });
    });
  }

  function signIn(credentials: Credentials): Promise<void> {
    return mutex.runExclusive(async () => {
      const { user, accessToken, refreshToken } = await logIn(transport, credentials);
      const storedSession = { apiUrl, user, tokens: { accessToken, refreshToken } };
      if (userSession?.getContext().user.id === user.id) {
        await userSession.saveChanges(storedSession);
        void userSession.getContext().sync.syncNow();
        return;
      }
      await closeUserSession('signed_out');
      await writeStoredSession(platform, storedSession);
      userSession = await openUserSession(options, storedSession);
    });
  }

  function signOut(): Promise<void> {
    return mutex.runExclusive(async () => {
      const tokens = userSession?.getTokens();
      await closeUserSession('signed_out');
      await removeStoredSession(platform);
      // Offline, the tokens cannot be revoked; they are gone from the phone and expire unused.
      if (tokens) logOut(transport, tokens).catch(() => undefined);
    });
  }

  // The secure store is unreadable until the phone's first unlock.
  const removeLifecycleListener = platform.lifecycle.addListener((isForeground) => {
    if (isForeground) void restoreSession();
  });

  function close(): Promise<void> {
    removeLifecycleListener();
    return mutex.runExclusive(() => closeUserSession('restoring'));
  }

  return { restoreSession, signIn, signOut, close };
}
