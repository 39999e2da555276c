import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { assertPortsAreFree, waitForPorts } from './ports';
import { createEmptyData, deleteData, getServerCommands, getServerEnvironment } from './server';
import { ROOT_DIRECTORY, type StackSettings } from './settings';

/**
 * Starts the API, gateway and simulator on a database without the seed. `commandsByName`
 * replaces any of them, or adds `app`. Resolves to a function that stops them and drops the database.
 */
export async function startEmptyStack(
  settings: StackSettings,
  commandsByName: Record<string, string> = {},
): Promise<() => Promise<void>> {
  const { app, ...serverPorts } = settings.ports;
  const ports = Object.values(serverPorts).concat(commandsByName.app ? app : []);
  await assertPortsAreFree(ports);
  // A killed run leaves its database behind.
  deleteData(settings);
  createEmptyData(settings);

  const defaultCommands = getServerCommands(settings)
    .filter(({ name }) => !(name in commandsByName))
    .map(({ command }) => command);
  const children = defaultCommands.concat(Object.values(commandsByName)).map((command) =>
    spawn(`exec ${command}`, {
      shell: true,
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...getServerEnvironment(settings) },
      stdio: process.env.SERVER_LOG ? 'inherit' : 'ignore',
    }),
  );
  const exits = children.map((child) => once(child, 'exit'));
  const exitController = new AbortController();
  void Promise.race(exits).then(() => exitController.abort());

  async function stopStack(): Promise<void> {
    children.forEach((child) => child.kill());
    await Promise.all(exits);
    deleteData(settings);
  }

  if (await waitForPorts(ports, exitController.signal)) return stopStack;
  await stopStack();
  throw new Error('A server process exited at start-up. SERVER_LOG=1 shows its output.');
}
