import type { ApiClient } from './client';
import type { DeviceSearchResponse } from './types';

export function fetchMatchingDevices(
  api: ApiClient,
  searchText: string,
): Promise<DeviceSearchResponse> {
  return api.sendRequest({
    call: (http, init) => http.GET('/devices', { ...init, params: { query: { q: searchText } } }),
    expectedKey: 'devices',
  });
}
