import { fetchMatchingDevices } from '@/api/deviceSearch';
import { buildDeviceSearchKey, companies, devices, vehicles } from '@/database/schema/fleet';
import { getCompanySearchKey, getVehicleSearchKey } from '@/domain/searchKeys';

import type { ServiceContext } from '../context';

/**
 * Stores the server's matches, where the local search then finds them, and resolves to their count.
 * Known rows are left to the pull, which protects unsent changes.
 */
export async function cacheServerDevices(
  { api, database }: ServiceContext,
  searchText: string,
): Promise<number> {
  const matches = await fetchMatchingDevices(api, searchText);
  if (matches.devices.length === 0) return 0;

  const companyRows = matches.companies.map((row) => ({
    ...row,
    searchKey: getCompanySearchKey(row),
  }));
  const vehicleRows = matches.vehicles.map((row) => ({
    ...row,
    searchKey: getVehicleSearchKey(row),
  }));
  const deviceRows = matches.devices.map((row) => ({
    ...row,
    searchKey: buildDeviceSearchKey(row.imei, row.serial),
  }));
  await database.runTransaction(async (transaction) => {
    if (companyRows.length > 0) {
      await transaction.insert(companies).values(companyRows).onConflictDoNothing();
    }
    if (vehicleRows.length > 0) {
      await transaction.insert(vehicles).values(vehicleRows).onConflictDoNothing();
    }
    await transaction.insert(devices).values(deviceRows).onConflictDoNothing();
  });
  return deviceRows.length;
}
