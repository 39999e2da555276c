import { fetchDeviceState, postCommand } from '@/api/commands';
import { ApiError } from '@/api/errors';
import { getQueuedCommand, listCommandsByStatus, updateCommand } from '@/database/queries/commands';
import type { ConfigCommand } from '@/database/schema/tracker';
import { isAttemptDue } from '@/domain/backoff';
import { getCommandAction } from '@/domain/commands';

import type { SyncContext } from '../context';
import { saveCommandResponse } from './commandResponse';
import { isRejection } from '../sync/retry';
import { createSyncWorker, type RunOptions, type SyncWorker } from '../sync/worker';

// The delay does not grow as the outbox's does, because the user is waiting at the vehicle.
export const COMMAND_RETRY_DELAY_MS = 30_000;

export type PushOrder = (workOrderId: string) => Promise<void>;

async function sendCommand(context: SyncContext, commandId: string): Promise<void> {
  const { api, database } = context;
  // The push can have remapped the device id, so the command is read again.
  const command = await getQueuedCommand(database.reader, commandId);
  if (!command) return;

  const { id, workOrderId, deviceId } = command;
  // A request without effect goes first, so that the command stays cancellable while offline.
  await fetchDeviceState(api, deviceId, { refresh: false });
  const isStillQueued = await database.runTransaction((transaction) =>
    updateCommand(transaction, command, { isAttempted: true }),
  );
  if (!isStillQueued) return;

  const request = { id, workOrderId, deviceId, ...getCommandAction(command) };
  await saveCommandResponse(context, await postCommand(api, request));
}

/** Moves commands from `queued` to `sent`, in order. A failing work order delays only itself. */
export function createCommandSender(context: SyncContext, pushOrder: PushOrder): SyncWorker {
  const { database, clock } = context;
  const retryTimesByCommandId = new Map<string, string>();

  /** Resolves to null when the command has left the queue, or else to the time of its retry. */
  async function attemptCommand(command: ConfigCommand): Promise<string | null> {
    try {
      await pushOrder(command.workOrderId);
      await sendCommand(context, command.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (!isRejection(error)) {
        return new Date(clock.now().getTime() + COMMAND_RETRY_DELAY_MS).toISOString();
      }
      const failure = { status: 'failed', error: error.message, errorCode: error.code } as const;
      await database.runTransaction((transaction) => updateCommand(transaction, command, failure));
    }
    return null;
  }

  async function sendQueuedCommands({ skipBackoff }: RunOptions): Promise<number | null> {
    if (skipBackoff) retryTimesByCommandId.clear();
    const delaysByOrderId = new Map<string, number>();

    for (const command of await listCommandsByStatus(database.reader, 'queued')) {
      if (delaysByOrderId.has(command.workOrderId)) continue;
      let retryAt = retryTimesByCommandId.get(command.id) ?? null;
      if (isAttemptDue(retryAt, clock.now())) retryAt = await attemptCommand(command);
      if (retryAt === null) continue;
      retryTimesByCommandId.set(command.id, retryAt);
      delaysByOrderId.set(command.workOrderId, Date.parse(retryAt) - clock.now().getTime());
    }
    return delaysByOrderId.size === 0 ? null : Math.min(...delaysByOrderId.values());
  }

  return createSyncWorker(clock, sendQueuedCommands);
}
