import type { Executor } from '@/database/connection';
import { getLinkedDeviceId } from '@/database/queries/trackerState';

import type { ServiceContext } from '../context';
import { requireRecord } from '../recordError';

/** Identifies a tracker by its link, because a push can remap the id of a device. */
export interface DeviceLinkReference {
  workOrderId: string;
  deviceLinkId: string;
}

export async function requireLinkedDeviceId(
  executor: Executor,
  deviceLinkId: string,
): Promise<string> {
  const deviceId = await getLinkedDeviceId(executor, deviceLinkId);
  return requireRecord(deviceId, `Device link ${deviceLinkId}`);
}

/** Pushes the order's pending items, and resolves to the server's id of the linked device. */
export async function pushDeviceLink(
  { sync, database }: ServiceContext,
  { workOrderId, deviceLinkId }: DeviceLinkReference,
): Promise<string> {
  await sync.pushOrder(workOrderId);
  return requireLinkedDeviceId(database.reader, deviceLinkId);
}
