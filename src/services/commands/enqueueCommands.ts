import { insertCommands } from '@/database/queries/commands';
import { getLinkedDeviceId } from '@/database/queries/trackerState';
import type { CommandAction } from '@/domain/commands';

import type { ServiceContext } from '../context';
import { editOrder } from '../orders/orderChange';
import { requireRecord, requireTechnician } from '../recordError';
import type { DeviceLinkReference } from './deviceLink';

export interface CommandsInput extends DeviceLinkReference {
  /** At least one, in the order of sending. */
  actions: CommandAction[];
}

/** Needs no network: the commit starts the command queue. */
export async function enqueueCommands(
  context: ServiceContext,
  { workOrderId, deviceLinkId, actions }: CommandsInput,
): Promise<void> {
  if (actions.some(({ kind }) => kind === 'set_param')) requireTechnician(context, 'set_param');
  await editOrder(context, workOrderId, async ({ transaction }) => {
    const deviceId = await getLinkedDeviceId(transaction, deviceLinkId);
    const rows = actions.map((action) => ({
      ...action,
      id: context.platform.createUuid(),
      workOrderId,
      deviceId: requireRecord(deviceId, `Device link ${deviceLinkId}`),
      status: 'queued' as const,
      createdAt: context.clock.now().toISOString(),
    }));
    await insertCommands(transaction, rows);
  });
}
