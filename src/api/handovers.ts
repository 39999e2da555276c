import type { ApiClient } from './client';
import { LONG_POLL_SECONDS, TRACKER_REQUEST_TIMEOUT_MS } from './commands';
import type { Handover } from './types';

/** Resolves when the handover finishes, or after `LONG_POLL_SECONDS` with its current status. */
export function pollHandover(api: ApiClient, handoverId: string): Promise<Handover> {
  const params = { path: { handover_id: handoverId }, query: { waitSeconds: LONG_POLL_SECONDS } };
  return api.sendRequest({
    call: (http, init) => http.GET('/handovers/{handover_id}', { ...init, params }),
    expectedKey: 'address',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}

export function postHandoverRetry(api: ApiClient, handoverId: string): Promise<Handover> {
  const params = { path: { handover_id: handoverId } };
  return api.sendRequest({
    call: (http, init) => http.POST('/handovers/{handover_id}/retry', { ...init, params }),
    expectedKey: 'address',
  });
}
