import { eq } from 'drizzle-orm';

import type { ServerDeviceState, ServerDiagnosticRun } from '@/api/types';

import type { Executor, Transaction } from '../connection';
import { deviceLinks } from '../schema/evidence';
import { devices } from '../schema/fleet';
import { type DeviceState, deviceStates, diagnosticRuns } from '../schema/tracker';

export async function getLinkedDeviceId(
  executor: Executor,
  deviceLinkId: string,
): Promise<string | null> {
  const link = await executor
    .select({ deviceId: deviceLinks.deviceId })
    .from(deviceLinks)
    .where(eq(deviceLinks.id, deviceLinkId))
    .get();
  return link?.deviceId ?? null;
}

export async function getDeviceState(
  executor: Executor,
  deviceId: string,
): Promise<DeviceState | null> {
  const query = executor.select().from(deviceStates).where(eq(deviceStates.deviceId, deviceId));
  return (await query.get()) ?? null;
}

/** A tracker that has not reported its firmware keeps the version from the stock list. */
async function saveFirmware(
  transaction: Transaction,
  deviceId: string,
  firmware: string | null,
): Promise<void> {
  if (firmware === null) return;
  await transaction.update(devices).set({ firmware }).where(eq(devices.id, deviceId));
}

export async function saveDeviceState(
  transaction: Transaction,
  deviceId: string,
  { firmware, ...state }: ServerDeviceState,
): Promise<void> {
  await transaction
    .insert(deviceStates)
    .values({ deviceId, ...state })
    .onConflictDoUpdate({ target: deviceStates.deviceId, set: state });
  await saveFirmware(transaction, deviceId, firmware);
}

/** A pull can deliver the run first, without the offset. */
export async function saveDiagnosticRun(
  transaction: Transaction,
  run: ServerDiagnosticRun,
  clockOffsetMs: number,
): Promise<void> {
  await transaction
    .insert(diagnosticRuns)
    .values({ ...run, clockOffsetMs })
    .onConflictDoUpdate({ target: diagnosticRuns.id, set: { clockOffsetMs } });
  await saveFirmware(transaction, run.deviceId, run.firmware);
}
