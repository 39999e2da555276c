import type { Tokens, User } from '@/api/types';
import type { PlatformServices } from '@/platform';

const STORAGE_KEY = 'session';

export interface StoredSession {
  apiUrl: string;
  user: User;
  /** Null after the server refused the refresh token. The user can still work offline. */
  tokens: Tokens | null;
}

/** Ignores a session with another server, whose tokens must not be sent to `apiUrl`. */
export async function readStoredSession(
  { secureStore }: PlatformServices,
  apiUrl: string,
): Promise<StoredSession | null> {
  const json = await secureStore.getItem(STORAGE_KEY);
  const session = json === null ? null : (JSON.parse(json) as StoredSession);
  return session?.apiUrl === apiUrl ? session : null;
}

export function writeStoredSession(
  { secureStore }: PlatformServices,
  session: StoredSession,
): Promise<void> {
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(session));
}

export function removeStoredSession({ secureStore }: PlatformServices): Promise<void> {
  return secureStore.removeItem(STORAGE_KEY);
}

/** Names the database and the media directory, so that no other server or user shares them. */
export function getStorageName({ apiUrl, user }: StoredSession): string {
  const server = apiUrl.replace(/^https?:\/\//, '').replace(/[^a-z0-9.-]/gi, '_');
  return `${server}_${user.id}`;
}
