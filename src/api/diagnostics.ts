import type { ApiClient } from './client';
import { LONG_POLL_SECONDS, TRACKER_REQUEST_TIMEOUT_MS } from './commands';
import type {
  DiagnosticRunRequest,
  DiagnosticRunResponse,
  InputTest,
  InputTestRequest,
  InputTestResponse,
  SensorReading,
  SensorReadingRequest,
} from './types';

export function postDiagnosticRun(
  api: ApiClient,
  body: DiagnosticRunRequest,
): Promise<DiagnosticRunResponse> {
  return api.sendRequest({
    call: (http, init) => http.POST('/diagnostics', { ...init, body }),
    expectedKey: 'run',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}

/** If the input has already passed on this link, it resolves to that test. */
export function postInputTest(api: ApiClient, body: InputTestRequest): Promise<InputTestResponse> {
  return api.sendRequest({
    call: (http, init) => http.POST('/input-tests', { ...init, body }),
    expectedKey: 'test',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}

/** Resolves when the test sees another state or ends, or else after `LONG_POLL_SECONDS`. */
export function pollInputTest(
  api: ApiClient,
  { id, observedCount }: InputTest,
): Promise<InputTestResponse> {
  const params = {
    path: { test_id: id },
    query: { observedCount, waitSeconds: LONG_POLL_SECONDS },
  };
  return api.sendRequest({
    call: (http, init) => http.GET('/input-tests/{test_id}', { ...init, params }),
    expectedKey: 'test',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}

export function postSensorReading(
  api: ApiClient,
  body: SensorReadingRequest,
): Promise<SensorReading> {
  return api.sendRequest({
    call: (http, init) => http.POST('/sensor-readings', { ...init, body }),
    expectedKey: 'rawValue',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}
