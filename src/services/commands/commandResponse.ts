import type { CommandResponse } from '@/api/types';
import { saveServerCommand } from '@/database/queries/commands';
import { saveDeviceState } from '@/database/queries/trackerState';

import type { SyncContext } from '../context';

export function saveCommandResponse(
  { database, clock }: SyncContext,
  { command, deviceState, serverTime }: CommandResponse,
): Promise<void> {
  const clockOffsetMs = Date.parse(serverTime) - clock.now().getTime();
  return database.runTransaction(async (transaction) => {
    await saveServerCommand(transaction, command, clockOffsetMs);
    await saveDeviceState(transaction, command.deviceId, deviceState);
  });
}
