import { createHash } from 'node:crypto';

import type { Credentials } from '@/api/types';
import { type Executor, openDatabase } from '@/database/connection';
import { createSessionManager, type SessionManager } from '@/services/session/sessionManager';
import type { SessionState } from '@/services/session/userSession';
import { createFakePlatform, type FakePlatform } from '@/testing/platform';
import { createFakeSqlite } from '@/testing/platform/fakeSqlite';

import { Network } from './Network';
import type { Simulation } from './Simulation';
import { settings } from './stack';
import { getUrl } from '../dev/stack/settings';

/** The app's real session and engine on storage that outlives a crash. */
export class Phone {
  readonly network: Network;
  readonly platform: FakePlatform;
  clockOffsetMs = 0;
  /** The app crashes before the next SQL statement, file operation or token write after these. */
  remainingOperationCount = Infinity;
  launchCount = 0;
  isSignInRequired = true;
  session: SessionState;
  sessionManager: SessionManager;
  /** Reads the app's database without counting as one of its operations. */
  reader: Executor;
  private readonly databases = new Map();

  constructor(
    private readonly simulation: Simulation,
    readonly name: string,
    readonly login: Credentials & { userId: string },
  ) {
    this.network = new Network(simulation, name);
    this.platform = createFakePlatform({ fetch: this.network.fetch });
    const { files } = this.platform;
    // Web Crypto hashes on another thread, whose timing no seed controls.
    files.computeSha256 = async (path) =>
      createHash('sha256')
        .update(await files.readBytes(path))
        .digest('hex');
  }

  /** Nothing of the previous process is closed: its calls and timers just never return. */
  async launchApp() {
    const { clock, random } = this.simulation;
    const { platform } = this;
    const openSqlite = createFakeSqlite(this.databases);
    const connection = await openSqlite(this.name);
    this.reader = (await openDatabase(openSqlite, this.name)).reader;
    this.remainingOperationCount = Infinity;
    this.launchCount += 1;
    let isAlive = true;

    const guardOperation =
      (operation) =>
      (...parameters) => {
        if (isAlive && this.remainingOperationCount-- === 0) {
          isAlive = false;
          this.simulation.logEvent(`${this.name} crashes at ${String(parameters[0]).slice(0, 60)}`);
          clock.startTimer(() => this.launchApp(), 0);
        }
        return isAlive ? operation(...parameters) : new Promise(() => {});
      };
    const guardMethods = (service) =>
      Object.fromEntries(
        Object.entries(service).map(([name, method]) => [name, guardOperation(method)]),
      );

    this.sessionManager = createSessionManager({
      apiUrl: getUrl(settings, 'api'),
      platform: {
        ...platform,
        createUuid: () => random.drawUuid(),
        fetch: guardOperation(platform.fetch),
        files: guardMethods(platform.files),
        secureStore: guardMethods(platform.secureStore),
        openSqlite: async () => guardMethods(connection),
      },
      clock: {
        now: () => new Date(clock.now().getTime() + this.clockOffsetMs),
        startTimer: (callback, delayMs) =>
          clock.startTimer(() => void (isAlive && callback()), delayMs),
      },
      onStateChange: (session) => void (isAlive && (this.session = session)),
      onSyncStatusChange: () => {},
    });
    await this.sessionManager.restoreSession();
  }

  /** SQLite's WebAssembly memory is not garbage-collected. */
  closeDatabases() {
    this.databases.forEach((database) => database.close());
  }
}
