import { createApiClient } from '@/api/client';
import { createTransport } from '@/api/transport';
import type { Tokens, User } from '@/api/types';
import { openDatabase } from '@/database/connection';
import type { Fetch } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { createSyncEngine } from '@/services/sync/engine';
import type { UpdateSyncStatus } from '@/services/sync/status';

import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakePlatform, type FakePlatform } from './platform';

export const TEST_API_URL = 'https://api.example.test';

export interface TestContext extends ServiceContext {
  platform: FakePlatform;
  clock: FakeClock;
}

interface TestContextOptions {
  user?: Partial<User>;
  /** By default the server is unreachable. */
  fetch?: Fetch;
  updateStatus?: UpdateSyncStatus;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    email: 'alex@example.test',
    displayName: 'Alex Martin',
    role: 'technician',
    companyId: null,
    featureSelfInstall: false,
    ...overrides,
  };
}

async function rejectRequest(): Promise<Response> {
  throw new TypeError('Network request failed');
}

/** A signed-in user on an empty, migrated SQLite database. The sync engine is not started. */
export async function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
  const platform = createFakePlatform({ fetch: options.fetch ?? rejectRequest });
  const clock = createFakeClock();
  let tokens: Tokens | null = { accessToken: 'access-1', refreshToken: 'refresh-1' };
  const api = createApiClient(createTransport(TEST_API_URL, platform.fetch, clock), {
    getTokens: () => tokens,
    saveTokens: async (successor) => void (tokens = successor),
  });
  const database = await openDatabase(platform.openSqlite, 'test.db');
  const user = buildUser(options.user);
  const mediaDirectory = 'media/test';
  const resources = { database, mediaDirectory, api, platform, clock, userRole: user.role };
  const sync = createSyncEngine(resources, {
    updateStatus: options.updateStatus ?? (() => {}),
    refreshUser: async () => {},
  });
  return { ...resources, sync, user };
}
