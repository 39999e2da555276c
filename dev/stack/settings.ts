import { join } from 'node:path';

import { SetupError } from './errors';

export const ROOT_DIRECTORY = join(__dirname, '../..');
export const LOOPBACK_HOST = '127.0.0.1';
// Otherwise the Expo CLI contacts Expo's servers, and can fail or prompt for a login.
export const EXPO_CLI_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const DEFAULT_DATABASE_URL = 'postgresql:///firstfix_dev';
const MAX_PORT = 65_535;

export interface Port {
  number: number;
  variableName: string;
}

export interface StackSettings {
  databaseUrl: string;
  mediaDirectory: string;
  /** The computer's address on the local network, or null to listen on loopback only. */
  lanAddress: string | null;
  ports: Record<'app' | 'api' | 'gateway' | 'simulator', Port>;
}

export function readPort(variableName: string, defaultNumber: number): Port {
  const text = process.env[variableName];
  const number = text ? Number(text) : defaultNumber;
  if (!Number.isInteger(number) || number < 1 || number > MAX_PORT) {
    throw new SetupError(`${variableName} is "${text}". Set it to a port from 1 to ${MAX_PORT}.`);
  }
  return { number, variableName };
}

export function readDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function readDevSettings(): StackSettings {
  return {
    databaseUrl: readDatabaseUrl(),
    mediaDirectory: join(ROOT_DIRECTORY, 'dev/.data/media'),
    lanAddress: null,
    ports: {
      app: readPort('APP_PORT', 8081),
      api: readPort('API_PORT', 8000),
      gateway: readPort('GATEWAY_PORT', 5027),
      simulator: readPort('SIMULATOR_PORT', 5028),
    },
  };
}

export function getUrl(settings: StackSettings, service: 'api' | 'simulator'): string {
  return `http://${settings.lanAddress ?? LOOPBACK_HOST}:${settings.ports[service].number}`;
}

/** Always on localhost, because the browser's SQLite storage requires a secure context. */
export function getBrowserUrl(settings: StackSettings): string {
  return `http://localhost:${settings.ports.app.number}`;
}
