import { insertCommand, listDeviceCommands } from '@/database/queries/commands';
import type { ConfigCommand } from '@/database/schema/tracker';
import {
  type CommandAction,
  getCommandAction,
  getCommandTarget,
  isCommandPending,
} from '@/domain/commands';

import type { ServiceContext } from '../context';
import { editOrder } from '../orders/orderChange';
import { requireTechnician } from '../recordError';
import { type DeviceLinkReference, requireLinkedDeviceId } from './deviceLink';

interface CommandsInput extends DeviceLinkReference {
  /** In the order of sending. */
  actions: CommandAction[];
}

function getActionValue({ kind, payload }: CommandAction): string | number | null {
  return kind === 'set_param' ? payload.value : null;
}

function isAlreadyPending(action: CommandAction, commands: ConfigCommand[]): boolean {
  const target = getCommandTarget(action);
  const latest = commands.findLast((command) => getCommandTarget(command) === target);
  if (!latest || !isCommandPending(latest)) return false;
  return getActionValue(getCommandAction(latest)) === getActionValue(action);
}

/** Needs no network: the commit starts the command queue. A repeated tap adds nothing. */
export async function enqueueCommands(
  context: ServiceContext,
  { workOrderId, deviceLinkId, actions }: CommandsInput,
): Promise<void> {
  if (actions.some(({ kind }) => kind === 'set_param')) requireTechnician(context, 'set_param');
  await editOrder(context, workOrderId, async ({ transaction }) => {
    const deviceId = await requireLinkedDeviceId(transaction, deviceLinkId);
    const commands = await listDeviceCommands(transaction, workOrderId, deviceId);
    for (const action of actions) {
      if (isAlreadyPending(action, commands)) continue;
      await insertCommand(transaction, {
        ...action,
        id: context.platform.createUuid(),
        workOrderId,
        deviceId,
        status: 'queued',
        createdAt: context.clock.now().toISOString(),
      });
    }
  });
}
