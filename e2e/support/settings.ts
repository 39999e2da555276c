import { join } from 'node:path';

import {
  readDatabaseUrl,
  readPort,
  ROOT_DIRECTORY,
  type StackSettings,
} from '../../dev/stack/settings';

const basePort = readPort('E2E_BASE_PORT', 18_080);
const dataDirectory = join(ROOT_DIRECTORY, `dev/.data/e2e-${basePort.number}`);

// The URL class rejects some valid PostgreSQL URLs, such as one with a user and no host.
const SERVER_AND_DATABASE = /^(\w+:\/\/[^/?]*)[^?]*/;

function getPort(offset: number) {
  return { ...basePort, number: basePort.number + offset };
}

export const READY_MESSAGE = 'The end-to-end stack is ready';
export const bundleDirectory = join(dataDirectory, 'bundle');

export const e2eSettings: StackSettings = {
  databaseUrl: readDatabaseUrl().replace(SERVER_AND_DATABASE, `$1/firstfix_e2e_${basePort.number}`),
  mediaDirectory: join(dataDirectory, 'media'),
  lanAddress: null,
  ports: { app: getPort(0), api: getPort(1), gateway: getPort(2), simulator: getPort(3) },
};
