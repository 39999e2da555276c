import { fetchDeviceState } from '@/api/commands';
import type { ServerDeviceState } from '@/api/types';
import { saveDeviceState } from '@/database/queries/trackerState';

import type { ServiceContext } from '../context';
import { type DeviceLinkReference, pushDeviceLink } from './deviceLink';

export async function cacheDeviceState(
  { api, database }: ServiceContext,
  deviceId: string,
  query: { refresh: boolean },
): Promise<ServerDeviceState> {
  const state = await fetchDeviceState(api, deviceId, query);
  await database.runTransaction((transaction) => saveDeviceState(transaction, deviceId, state));
  return state;
}

/** Stores the server's copy first, because reading the tracker can take 15 s. */
export async function refreshDeviceState(
  context: ServiceContext,
  link: DeviceLinkReference,
): Promise<ServerDeviceState> {
  const deviceId = await pushDeviceLink(context, link);
  await cacheDeviceState(context, deviceId, { refresh: false });
  return cacheDeviceState(context, deviceId, { refresh: true });
}
