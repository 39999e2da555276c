import { pollCommand } from '@/api/commands';
import { ApiError } from '@/api/errors';
import { listCommandsByStatus, updateCommand } from '@/database/queries/commands';
import type { ConfigCommand } from '@/database/schema/tracker';
import { getRemainingTimeoutMs } from '@/domain/commands';

import type { SyncContext } from '../context';
import { saveCommandResponse } from './commandResponse';
import { createSyncWorker, type SyncWorker } from '../sync/worker';

const POLL_RESTART_DELAY_MS = 3_000;

/** Stores what the server derives at the deadline, so that the outcome needs no network. */
async function expireCommand({ database }: SyncContext, command: ConfigCommand): Promise<void> {
  await database.runTransaction((transaction) =>
    updateCommand(transaction, command, {
      status: 'failed',
      error: 'Device did not respond',
      errorCode: 'no_response',
      finishedAt: command.deadlineAt,
    }),
  );
}

async function awaitCommandResult(context: SyncContext, commandId: string): Promise<void> {
  try {
    await saveCommandResponse(context, await pollCommand(context.api, commandId));
  } catch (error) {
    if (!(error instanceof ApiError)) console.error(`Polling command ${commandId} failed`, error);
  }
}

/** Moves commands from `sent` to `acknowledged` or `failed`. */
export function createCommandMonitor(context: SyncContext): SyncWorker {
  const { database, clock } = context;
  const pollsByCommandId = new Map<string, Promise<unknown>>();

  // A poll runs outside the task, so that a slow request cannot postpone a deadline.
  function startPoll({ id }: ConfigCommand): void {
    if (pollsByCommandId.has(id)) return;
    const poll = awaitCommandResult(context, id).finally(() => pollsByCommandId.delete(id));
    pollsByCommandId.set(id, poll);
  }

  async function monitorSentCommands(): Promise<number | null> {
    const polledDeviceIds = new Set<string>();
    let delayMs = POLL_RESTART_DELAY_MS;

    for (const command of await listCommandsByStatus(database.reader, 'sent')) {
      const remainingMs = getRemainingTimeoutMs(command, clock.now());
      if (remainingMs <= 0) {
        await expireCommand(context, command);
        continue;
      }
      // A tracker executes one command at a time, so only its oldest can finish next.
      if (!polledDeviceIds.has(command.deviceId)) startPoll(command);
      polledDeviceIds.add(command.deviceId);
      delayMs = Math.min(delayMs, remainingMs);
    }
    return polledDeviceIds.size === 0 ? null : delayMs;
  }

  const worker = createSyncWorker(clock, monitorSentCommands);
  return {
    runTask: worker.runTask,
    stop: async () => {
      await worker.stop();
      await Promise.all(pollsByCommandId.values());
    },
  };
}
