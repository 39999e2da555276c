import { Mutex } from 'async-mutex';

import { fetchCurrentUser } from '@/api/auth';
import { createApiClient } from '@/api/client';
import { createTransport } from '@/api/transport';
import type { Tokens } from '@/api/types';
import { openDatabase } from '@/database/connection';
import type { Clock } from '@/domain/clock';
import type { PlatformServices } from '@/platform';

import type { ServiceContext } from '../context';
import { getStorageName, type StoredSession, writeStoredSession } from './storedSession';
import { createSyncEngine } from '../sync/engine';
import type { SyncStatus, UpdateSyncStatus } from '../sync/status';

type UserSessionStatus = 'signed_in' | 'expired' | 'self_install_disabled';

/** An `expired` session works offline, and syncs again after the next sign-in. */
export type SessionState =
  | { status: 'restoring' | 'signed_out'; context: null }
  | { status: UserSessionStatus; context: ServiceContext };

export interface SessionOptions {
  platform: PlatformServices;
  /** Without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  onStateChange: (state: SessionState) => void;
  onSyncStatusChange: UpdateSyncStatus;
}

/** One user's open database, API client and running sync engine. */
export interface UserSession {
  getContext: () => ServiceContext;
  getTokens: () => Tokens | null;
  saveChanges: (changes: Partial<StoredSession>) => Promise<void>;
  close: () => Promise<void>;
}

function getStatus({ user, tokens }: StoredSession): UserSessionStatus {
  if (user.role === 'self_installer' && !user.featureSelfInstall) return 'self_install_disabled';
  return tokens ? 'signed_in' : 'expired';
}

export async function openUserSession(
  { platform, apiUrl, clock, onStateChange, onSyncStatusChange }: SessionOptions,
  initialSession: StoredSession,
): Promise<UserSession> {
  const saveMutex = new Mutex();
  let session = initialSession;
  let isClosed = false;

  const storageName = getStorageName(session);
  const database = await openDatabase(platform.openSqlite, `${storageName}.db`);
  const transport = createTransport(apiUrl, platform.fetch, clock);
  const api = createApiClient(transport, {
    getTokens,
    saveTokens: (tokens) => saveChanges({ tokens }),
  });
  const mediaDirectory = `media/${storageName}`;
  const resources = { database, mediaDirectory, api, platform, clock, userRole: session.user.role };
  const sync = createSyncEngine(resources, { updateStatus, refreshUser });
  let context: ServiceContext = { ...resources, sync, user: session.user };

  function getTokens(): Tokens | null {
    return isClosed ? null : session.tokens;
  }

  function saveChanges(changes: Partial<StoredSession>): Promise<void> {
    return saveMutex.runExclusive(async () => {
      if (isClosed) return;
      await writeStoredSession(platform, { ...session, ...changes });
      session = { ...session, ...changes };
      if (changes.user) context = { ...context, user: changes.user };
      if (!isClosed) onStateChange({ status: getStatus(session), context });
    });
  }

  async function refreshUser(): Promise<void> {
    try {
      const user = await fetchCurrentUser(api);
      if (JSON.stringify(user) !== JSON.stringify(session.user)) await saveChanges({ user });
    } catch {
      // The stored profile stays in use until the next full sync.
    }
  }

  function updateStatus(changes: Partial<SyncStatus>): void {
    if (changes.pullErrorCode === 'self_install_disabled') void refreshUser();
    onSyncStatusChange(changes);
  }

  async function close(): Promise<void> {
    isClosed = true;
    transport.abortRequests();
    await Promise.all([sync.stop(), saveMutex.waitForUnlock()]);
    await database.close();
  }

  onStateChange({ status: getStatus(session), context });
  sync.start();
  return { getContext: () => context, getTokens, saveChanges, close };
}
