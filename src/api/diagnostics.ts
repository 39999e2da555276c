import type { ApiClient } from './client';
import { TRACKER_REQUEST_TIMEOUT_MS } from './commands';
import type { DiagnosticRunResponse, TrackerRequest } from './types';

export function postDiagnosticRun(
  api: ApiClient,
  body: TrackerRequest,
): Promise<DiagnosticRunResponse> {
  return api.sendRequest({
    call: (http, init) => http.POST('/diagnostics', { ...init, body }),
    expectedKey: 'run',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}
