import type { WorkOrder } from '@/database/schema/workOrders';
import { type ExistingDevice, listExistingDevices } from '@/services/devices/existingDevices';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns undefined while the first read is running. */
export function useExistingDevices({ id, vehicleId }: WorkOrder): ExistingDevice[] | undefined {
  return useDatabaseQuery(['existingDevices', id, vehicleId], (context) =>
    listExistingDevices(context, { id, vehicleId }),
  ).data;
}
