import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './errors';
import { LOOPBACK_HOST, type Port } from './settings';

const POLL_INTERVAL_MS = 200;

async function isListening(port: Port): Promise<boolean> {
  const socket = connect(port.number, LOOPBACK_HOST);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function assertPortsAreFree(ports: Port[]): Promise<void> {
  for (const port of ports) {
    if (await isListening(port)) {
      throw new SetupError(
        `Port ${port.number} is in use. Stop that process, or set ${port.variableName} to a free port.`,
      );
    }
  }
}

/** Resolves to true when every port accepts connections, or to false if `signal` aborts first. */
export async function waitForPorts(ports: Port[], signal: AbortSignal): Promise<boolean> {
  for (const port of ports) {
    while (!signal.aborted && !(await isListening(port))) await setTimeout(POLL_INTERVAL_MS);
  }
  return !signal.aborted;
}
