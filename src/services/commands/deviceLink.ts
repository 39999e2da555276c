import { getLinkedDeviceId } from '@/database/queries/trackerState';

import type { ServiceContext } from '../context';
import { requireRecord } from '../recordError';

/** Identifies a tracker by its link, because a push can remap the id of a device. */
export interface DeviceLinkReference {
  workOrderId: string;
  deviceLinkId: string;
}

/** Pushes the order's pending items, and resolves to the server's id of the linked device. */
export async function pushDeviceLink(
  { sync, database }: ServiceContext,
  { workOrderId, deviceLinkId }: DeviceLinkReference,
): Promise<string> {
  await sync.pushOrder(workOrderId);
  const deviceId = await getLinkedDeviceId(database.reader, deviceLinkId);
  return requireRecord(deviceId, `Device link ${deviceLinkId}`);
}
