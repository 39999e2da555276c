import {
  deleteUnattemptedCommand,
  deleteUnattemptedOrderCommands,
} from '@/database/queries/commands';

import type { ServiceContext } from '../context';

/** Does nothing after the first attempt, because the server may already hold the command. */
export function cancelCommand({ database }: ServiceContext, commandId: string): Promise<void> {
  return database.runTransaction((transaction) => deleteUnattemptedCommand(transaction, commandId));
}

/** Applies `cancelCommand` to every command of the order. */
export function cancelQueuedCommands(
  { database }: ServiceContext,
  workOrderId: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    deleteUnattemptedOrderCommands(transaction, workOrderId),
  );
}
