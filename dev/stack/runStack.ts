import { concurrently } from 'concurrently';

import { SetupError } from './errors';
import { waitForPorts } from './ports';
import { getServerCommands, type StackCommand } from './server';
import { EXPO_CLI_ENVIRONMENT, getUrl, ROOT_DIRECTORY, type StackSettings } from './settings';

const KILL_TIMEOUT_MS = 5_000;

export function getExpoEnvironment(
  settings: StackSettings,
  databaseId: string,
): Record<string, string> {
  return {
    EXPO_PUBLIC_API_URL: getUrl(settings, 'api'),
    EXPO_PUBLIC_SIMULATOR_URL: getUrl(settings, 'simulator'),
    EXPO_PUBLIC_DATABASE_ID: databaseId,
    ...EXPO_CLI_ENVIRONMENT,
  };
}

/** Runs the server's processes and `appCommand` until a signal arrives or one of them exits. */
export async function runStack(
  settings: StackSettings,
  appCommand: StackCommand,
  readyMessage: string,
): Promise<void> {
  // "exec" replaces the shell, so that signals and exit codes belong to the process itself.
  const commands = [...getServerCommands(settings), appCommand].map((info) => ({
    ...info,
    command: `exec ${info.command}`,
  }));
  const { result } = concurrently(commands, {
    cwd: ROOT_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['auto'],
  });
  const exitController = new AbortController();
  const isCleanExit = result
    .then(
      () => true,
      () => false,
    )
    .finally(() => exitController.abort());

  if (await waitForPorts(Object.values(settings.ports), exitController.signal)) {
    console.log(readyMessage);
  }
  if (!(await isCleanExit)) throw new SetupError('A process exited, so the others were stopped.');
}
