import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { SetupError } from './errors';
import { getBrowserUrl, LOOPBACK_HOST, ROOT_DIRECTORY, type StackSettings } from './settings';

export const PYTHON = 'server/.venv/bin/python';
// Always run through PYTHON, because Poetry writes a relative shebang when it is given -C.
export const FIRSTFIX = 'server/.venv/bin/firstfix';
const DATABASE_SCRIPT = 'dev/stack/manage_database.py';
const INSTALL_INSTRUCTION = 'Run "poetry -P server install".';

export interface StackCommand {
  name: string;
  command: string;
  env: Record<string, string>;
}

export function getServerEnvironment(settings: StackSettings): Record<string, string> {
  const origins = [getBrowserUrl(settings), `http://${LOOPBACK_HOST}:${settings.ports.app.number}`];
  return {
    DATABASE_URL: settings.databaseUrl,
    MEDIA_STORAGE_URL: pathToFileURL(settings.mediaDirectory).href,
    CORS_ORIGINS: JSON.stringify(origins),
    GATEWAY_PUBLIC_ADDRESS: `${LOOPBACK_HOST}:${settings.ports.gateway.number}`,
    PYTHONUNBUFFERED: '1',
  };
}

/** Returns the script's standard output. */
export function runPython(settings: StackSettings, ...args: string[]): string {
  if (!existsSync(join(ROOT_DIRECTORY, FIRSTFIX))) {
    throw new SetupError(`The server's packages are not installed. ${INSTALL_INSTRUCTION}`);
  }
  const result = spawnSync(PYTHON, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...getServerEnvironment(settings) },
    encoding: 'utf8',
  });
  if (result.error) throw result.error;
  if (result.status === 0) return result.stdout.trim();

  const moduleName = /No module named '(.+)'/.exec(result.stderr)?.[1];
  if (moduleName) {
    throw new SetupError(`The server's package "${moduleName}" is missing. ${INSTALL_INSTRUCTION}`);
  }
  throw new SetupError(result.stderr.trim());
}

/** Creates and migrates the database as needed. Returns its PostgreSQL object id. */
export function createEmptyData(settings: StackSettings): string {
  const databaseId = runPython(settings, DATABASE_SCRIPT, 'create');
  mkdirSync(settings.mediaDirectory, { recursive: true });
  runPython(settings, FIRSTFIX, 'migrate-database');
  return databaseId;
}

/** Like `createEmptyData`, and seeds the database as needed. */
export function prepareData(settings: StackSettings): string {
  const databaseId = createEmptyData(settings);
  runPython(settings, 'dev/seed');
  return databaseId;
}

export function deleteData(settings: StackSettings): void {
  runPython(settings, DATABASE_SCRIPT, 'drop');
  rmSync(settings.mediaDirectory, { recursive: true, force: true });
}

export function getServerCommands(settings: StackSettings): StackCommand[] {
  const { api, gateway, simulator } = settings.ports;
  const host = settings.lanAddress ? '0.0.0.0' : LOOPBACK_HOST;
  const commands = {
    api: `${PYTHON} ${FIRSTFIX} run-api --host ${host} --port ${api.number}`,
    gateway: `${PYTHON} ${FIRSTFIX} run-gateway --host ${LOOPBACK_HOST} --port ${gateway.number}`,
    simulator:
      `${PYTHON} dev/tracker-simulator --gateway-port ${gateway.number} ` +
      `--control-host ${host} --control-port ${simulator.number}`,
  };
  const env = getServerEnvironment(settings);
  return Object.entries(commands).map(([name, command]) => ({ name, command, env }));
}
