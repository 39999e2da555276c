import { between, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Device } from '@/api/types';
import { normalizeIdentifier } from '@/domain/identifiers';
import { IMEI_LENGTH } from '@/domain/imei';

import type { Executor } from '../connection';
import { companies, devices, vehicles } from '../schema/fleet';

export const MAX_DEVICE_RESULT_COUNT = 50;

export interface DeviceSummary extends Device {
  plate: string | null;
  companyName: string | null;
}

async function selectSummaries(
  executor: Executor,
  condition?: SQL,
  ...ordering: SQL[]
): Promise<DeviceSummary[]> {
  return executor
    .select({ ...getTableColumns(devices), plate: vehicles.plate, companyName: companies.name })
    .from(devices)
    .leftJoin(vehicles, eq(vehicles.id, devices.vehicleId))
    .leftJoin(companies, eq(companies.id, devices.companyId))
    .where(condition)
    .orderBy(...ordering, devices.searchKey)
    .limit(MAX_DEVICE_RESULT_COUNT);
}

/** Matches part of an IMEI, serial or plate. Empty text lists the first devices by IMEI. */
export async function searchLocalDevices(
  executor: Executor,
  searchText: string,
): Promise<DeviceSummary[]> {
  const key = normalizeIdentifier(searchText);
  if (key === '') return selectSummaries(executor);

  // A short serial is also part of many IMEIs, which must not push it past the limit.
  const exactSerialFirst = desc(sql`substr(devices.search_key, ${IMEI_LENGTH + 2}) = ${key}`);
  // Selecting only rowid lets SQLite scan the narrow search index instead of the table.
  const identifierMatches = sql`
    select rowid from ${devices} where instr(search_key, ${key})
    order by ${exactSerialFirst} limit ${MAX_DEVICE_RESULT_COUNT}`;
  // CROSS JOIN fixes the join order, so that each plate is examined once.
  const plateMatches = sql`
    select devices.rowid from ${vehicles} cross join ${devices} on devices.vehicle_id = vehicles.id
    where instr(vehicles.search_key, ${key}) limit ${MAX_DEVICE_RESULT_COUNT}`;

  return selectSummaries(
    executor,
    sql`devices.rowid in (select * from (${identifierMatches}) union select * from (${plateMatches}))`,
    exactSerialFirst,
  );
}

export async function findDevice(
  executor: Executor,
  deviceId: string,
): Promise<DeviceSummary | null> {
  const [device] = await selectSummaries(executor, eq(devices.id, deviceId));
  return device ?? null;
}

export async function findDeviceByImei(
  executor: Executor,
  imei: string,
): Promise<DeviceSummary | null> {
  // The key starts with the IMEI and a space, and "!" is the next character after a space.
  const [device] = await selectSummaries(
    executor,
    between(devices.searchKey, `${imei} `, `${imei}!`),
  );
  return device ?? null;
}
