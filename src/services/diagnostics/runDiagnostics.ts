import { postDiagnosticRun } from '@/api/diagnostics';
import type { ServerDiagnosticRun } from '@/api/types';
import { saveDiagnosticRun } from '@/database/queries/trackerState';

import { type DeviceLinkReference, pushDeviceLink } from '../commands/deviceLink';
import type { ServiceContext } from '../context';

/** A run is never queued: without the server it rejects and stores nothing. */
export async function runDiagnostics(
  context: ServiceContext,
  link: DeviceLinkReference,
): Promise<ServerDiagnosticRun> {
  const { api, clock, database, platform } = context;
  const deviceId = await pushDeviceLink(context, link);
  const request = { id: platform.createUuid(), workOrderId: link.workOrderId, deviceId };
  const { run, serverTime } = await postDiagnosticRun(api, request);
  const clockOffsetMs = Date.parse(serverTime) - clock.now().getTime();
  await database.runTransaction((transaction) =>
    saveDiagnosticRun(transaction, run, clockOffsetMs),
  );
  return run;
}
