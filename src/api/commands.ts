import type { ApiClient } from './client';
import type { CommandRequest, CommandResponse, ServerDeviceState, SetupMessage } from './types';

export const LONG_POLL_SECONDS = 25;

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

/** Resolves to the SMS that gives a factory-fresh tracker the gateway's address. */
export function fetchSetupMessage(
  api: ApiClient,
  deviceId: string,
  apn: string | null,
): Promise<SetupMessage> {
  const params = { path: { device_id: deviceId }, query: { apn } };
  return api.sendRequest({
    call: (http, init) => http.GET('/devices/{device_id}/setup-message', { ...init, params }),
    expectedKey: 'text',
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
