import { postDiagnosticRun } from '@/api/diagnostics';
import type { ServerDiagnosticRun } from '@/api/types';
import { saveDiagnosticRun } from '@/database/queries/trackerState';
import { getClockOffsetMs } from '@/domain/clock';
import type { Position } from '@/platform';

import { type DeviceLinkReference, pushDeviceLink } from '../commands/deviceLink';
import type { ServiceContext } from '../context';

const RERUN_LOCATION_TIMEOUT_MS = 3_000;

interface DiagnosticsInput extends DeviceLinkReference {
  /** Lets the server warn about a tracker that is far from the phone. */
  phoneLocation?: Position | null;
}

/** A run is never queued: without the server it rejects and stores nothing. */
export async function runDiagnostics(
  context: ServiceContext,
  { phoneLocation, ...link }: DiagnosticsInput,
): Promise<ServerDiagnosticRun> {
  const { api, clock, database, platform } = context;
  const deviceId = await pushDeviceLink(context, link);
  const { workOrderId } = link;
  const request = { id: platform.createUuid(), workOrderId, deviceId, phoneLocation };
  const { run, serverTime } = await postDiagnosticRun(api, request);
  const clockOffsetMs = getClockOffsetMs(serverTime, clock.now());
  await database.runTransaction((transaction) =>
    saveDiagnosticRun(transaction, run, clockOffsetMs),
  );
  return run;
}

/** The new run replaces the old one in the report, so it must repeat the distance check too. */
export async function rerunDiagnostics(
  context: ServiceContext,
  link: DeviceLinkReference,
): Promise<ServerDiagnosticRun> {
  const result = await context.platform.getPosition(RERUN_LOCATION_TIMEOUT_MS, {
    mayPrompt: false,
  });
  const phoneLocation = result.status === 'located' ? result.position : null;
  return runDiagnostics(context, { ...link, phoneLocation });
}
