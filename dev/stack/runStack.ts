import { createConcurrently, LogError, Logger, LogOutput } from 'concurrently';

import { SetupError } from './errors';
import { waitForPorts } from './ports';
import { getServerCommands, type StackCommand } from './server';
import { EXPO_CLI_ENVIRONMENT, getUrl, ROOT_DIRECTORY, type StackSettings } from './settings';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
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
  const commandInputs = [...getServerCommands(settings), appCommand].map((info) => ({
    ...info,
    command: `exec ${info.command}`,
  }));
  // The library's own signal handling repeats Ctrl-C, which makes uvicorn skip its shutdown.
  const logger = new Logger({});
  const { commands, result } = createConcurrently(commandInputs, {
    cwd: ROOT_DIRECTORY,
    logger,
    outputStream: process.stdout,
    prefixColors: ['auto'],
    controllers: [new LogError({ logger }), new LogOutput({ logger })],
  });
  const stopController = new AbortController();

  function stopCommands(reason?: SetupError): void {
    if (stopController.signal.aborted) return;
    stopController.abort(reason);
    commands.forEach((command) => command.kill('SIGTERM'));
    setTimeout(
      () => commands.forEach((command) => command.kill('SIGKILL')),
      KILL_TIMEOUT_MS,
    ).unref();
  }

  for (const signal of STOP_SIGNALS) process.on(signal, () => stopCommands());
  for (const { name, close } of commands) {
    close.subscribe(({ exitCode }) => {
      stopCommands(new SetupError(`Process "${name}" exited with ${exitCode}. See its log above.`));
    });
  }

  if (await waitForPorts(Object.values(settings.ports), stopController.signal)) {
    console.log(readyMessage);
  }
  await Promise.allSettled([result]);
  if (stopController.signal.reason instanceof SetupError) throw stopController.signal.reason;
}
