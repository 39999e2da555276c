import type { ApiClient } from './client';
import type { CommandRequest, CommandResponse, ServerDeviceState } from './types';

const LONG_POLL_SECONDS = 25;

/** Exceeds the longest time for which the server waits on a tracker before it answers. */
export const TRACKER_REQUEST_TIMEOUT_MS = 35_000;

export function postCommand(api: ApiClient, body: CommandRequest): Promise<CommandResponse> {
  return api.sendRequest({
    call: (http, init) => http.POST('/commands', { ...init, body }),
    expectedKey: 'command',
  });
}

/** Resolves when the command finishes, or after `LONG_POLL_SECONDS` with its current status. */
export function pollCommand(api: ApiClient, commandId: string): Promise<CommandResponse> {
  const params = { path: { command_id: commandId }, query: { waitSeconds: LONG_POLL_SECONDS } };
  return api.sendRequest({
    call: (http, init) => http.GET('/commands/{command_id}', { ...init, params }),
    expectedKey: 'command',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}

/** With `refresh`, the server reads the tracker first. */
export function fetchDeviceState(
  api: ApiClient,
  deviceId: string,
  query: { refresh: boolean },
): Promise<ServerDeviceState> {
  const params = { path: { device_id: deviceId }, query };
  return api.sendRequest({
    call: (http, init) => http.GET('/devices/{device_id}/state', { ...init, params }),
    expectedKey: 'connection',
    timeoutMs: TRACKER_REQUEST_TIMEOUT_MS,
  });
}
