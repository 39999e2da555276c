import type { ApiClient } from '@/api/client';
import type { User } from '@/api/types';
import type { Database } from '@/database/connection';
import type { Clock } from '@/domain/clock';
import type { PlatformServices } from '@/platform';

import type { SyncEngine } from './sync/engine';

/** The resources of one server and user. */
export interface SyncContext {
  database: Database;
  /** The `FileStore` directory for all of the user's files, without a trailing slash. */
  mediaDirectory: string;
  api: ApiClient;
  platform: PlatformServices;
  clock: Clock;
  userRole: User['role'];
}

/** What a service needs to act for the signed-in user. */
export interface ServiceContext extends SyncContext {
  user: User;
  sync: SyncEngine;
}
