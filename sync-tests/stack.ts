import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';

import { assertPortsAreFree, waitForPorts } from '../dev/stack/ports';
import { deleteData, FIRSTFIX, getServerCommands, PYTHON, runPython } from '../dev/stack/server';
import { LOOPBACK_HOST, ROOT_DIRECTORY } from '../dev/stack/settings';
import { readTestSettings } from '../dev/stack/testSettings';

export const settings = readTestSettings('sync', 'SYNC_BASE_PORT', 18_090);
export const officeUrl = `http://${LOOPBACK_HOST}:${settings.ports.app.number}`;

/** Starts the API, gateway, simulator and office. Resolves to a function that stops them. */
export async function startStack() {
  const ports = Object.values(settings.ports);
  await assertPortsAreFree(ports);
  // A killed run leaves its database behind.
  deleteData(settings);
  mkdirSync(settings.mediaDirectory, { recursive: true });
  runPython(settings, 'dev/stack/manage_database.py', 'create');
  runPython(settings, FIRSTFIX, 'migrate-database');

  const serverCommands = getServerCommands(settings);
  const officeCommand =
    `${PYTHON} -m uvicorn tests.sync.office_app:app --app-dir server ` +
    `--port ${settings.ports.app.number} --log-level warning`;
  const children = [...serverCommands.map(({ command }) => command), officeCommand].map((command) =>
    spawn(`exec ${command}`, {
      shell: true,
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...serverCommands[0].env },
      stdio: process.env.SYNC_SERVER_LOG ? 'inherit' : 'ignore',
    }),
  );
  const exits = children.map((child) => once(child, 'exit'));
  const exitController = new AbortController();
  void Promise.race(exits).then(() => exitController.abort());

  async function stopStack() {
    children.forEach((child) => child.kill());
    await Promise.all(exits);
    deleteData(settings);
  }

  if (await waitForPorts(ports, exitController.signal)) return stopStack;
  await stopStack();
  throw new Error('A server process exited at start-up. SYNC_SERVER_LOG=1 shows its output.');
}
