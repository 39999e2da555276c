import type { CommandResponse } from '@/api/types';
import { saveServerCommand } from '@/database/queries/commands';
import { saveDeviceState } from '@/database/queries/trackerState';
import { getClockOffsetMs } from '@/domain/clock';

import type { SyncContext } from '../context';

export function saveCommandResponse(
  { database, clock }: SyncContext,
  { command, deviceState, serverTime }: CommandResponse,
): Promise<void> {
  const clockOffsetMs = getClockOffsetMs(serverTime, clock.now());
  return database.runTransaction(async (transaction) => {
    await saveServerCommand(transaction, command, clockOffsetMs);
    await saveDeviceState(transaction, command.deviceId, deviceState);
  });
}
