import { join } from 'node:path';

import {
  type Port,
  readDatabaseUrl,
  readPort,
  ROOT_DIRECTORY,
  type StackSettings,
} from './settings';

// The URL class rejects some valid PostgreSQL URLs, such as one with a user and no host.
const SERVER_AND_DATABASE = /^(\w+:\/\/[^/?]*)[^?]*/;

/** The base port also names the database and the data directory, so stacks can run side by side. */
export function buildTestSettings(suiteName: string, basePort: Port): StackSettings {
  const databaseName = `firstfix_${suiteName}_${basePort.number}`;

  function getPort(offset: number): Port {
    return { ...basePort, number: basePort.number + offset };
  }

  return {
    databaseUrl: readDatabaseUrl().replace(SERVER_AND_DATABASE, `$1/${databaseName}`),
    mediaDirectory: join(ROOT_DIRECTORY, `dev/.data/${suiteName}-${basePort.number}/media`),
    lanAddress: null,
    ports: { app: getPort(0), api: getPort(1), gateway: getPort(2), simulator: getPort(3) },
  };
}

export function readTestSettings(
  suiteName: string,
  portVariableName: string,
  defaultBasePort: number,
): StackSettings {
  return buildTestSettings(suiteName, readPort(portVariableName, defaultBasePort));
}
