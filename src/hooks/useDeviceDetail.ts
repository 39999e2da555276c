import type { UseQueryResult } from '@tanstack/react-query';

import { type DeviceDetail, findDeviceDetail } from '@/database/queries/deviceDetail';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useDeviceDetail(deviceId: string): UseQueryResult<DeviceDetail | null> {
  return useDatabaseQuery(['deviceDetail', deviceId], ({ database }) =>
    findDeviceDetail(database.reader, deviceId),
  );
}
