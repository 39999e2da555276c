import { between, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { Device } from '@/api/types';
import { normalizeIdentifier } from '@/domain/identifiers';
import { IMEI_LENGTH } from '@/domain/imei';

import type { Executor } from '../connection';
import { definePreparedQuery, LIMIT_PLACEHOLDER } from '../preparedQuery';
import { companies, devices, vehicles } from '../schema/fleet';

export const MAX_DEVICE_RESULT_COUNT = 50;

export interface DeviceSummary extends Device {
  plate: string | null;
  companyName: string | null;
}

const key = sql.placeholder('key');

function defineSummaryQuery(
  condition?: SQL,
  ...ordering: SQL[]
): (executor: Executor, key: string) => Promise<DeviceSummary[]> {
  const prepareQuery = definePreparedQuery((executor) =>
    executor
      .select({ ...getTableColumns(devices), plate: vehicles.plate, companyName: companies.name })
      .from(devices)
      .leftJoin(vehicles, eq(vehicles.id, devices.vehicleId))
      .leftJoin(companies, eq(companies.id, devices.companyId))
      .where(condition)
      .orderBy(...ordering, devices.searchKey)
      .limit(LIMIT_PLACEHOLDER),
  );
  return (executor, key) => prepareQuery(executor).all({ key, limit: MAX_DEVICE_RESULT_COUNT });
}

// A short serial is also part of many IMEIs, which must not push it past the limit.
const exactSerialFirst = desc(sql`substr(devices.search_key, ${IMEI_LENGTH + 2}) = ${key}`);
// Selecting only rowid lets SQLite scan the narrow search index instead of the table.
const identifierMatches = sql`
  select rowid from ${devices} where instr(search_key, ${key})
  order by ${exactSerialFirst} limit ${LIMIT_PLACEHOLDER}`;
// CROSS JOIN fixes the join order, so that each plate is examined once.
const plateMatches = sql`
  select devices.rowid from ${vehicles} cross join ${devices} on devices.vehicle_id = vehicles.id
  where instr(vehicles.search_key, ${key}) limit ${LIMIT_PLACEHOLDER}`;

const listFirstDevices = defineSummaryQuery();
const listMatchingDevices = defineSummaryQuery(
  sql`devices.rowid in (select * from (${identifierMatches}) union select * from (${plateMatches}))`,
  exactSerialFirst,
);
const listDevicesById = defineSummaryQuery(eq(devices.id, key));
// A search key starts with the IMEI and a space, and "!" is the next character after a space.
const listDevicesByImei = defineSummaryQuery(
  between(devices.searchKey, sql`${key} || ' '`, sql`${key} || '!'`),
);

/** Matches part of an IMEI, serial or plate. Empty text lists the first devices by IMEI. */
export function searchLocalDevices(
  executor: Executor,
  searchText: string,
): Promise<DeviceSummary[]> {
  const identifier = normalizeIdentifier(searchText);
  return (identifier === '' ? listFirstDevices : listMatchingDevices)(executor, identifier);
}

export async function findDevice(
  executor: Executor,
  deviceId: string,
): Promise<DeviceSummary | null> {
  const [device] = await listDevicesById(executor, deviceId);
  return device ?? null;
}

export async function findDeviceByImei(
  executor: Executor,
  imei: string,
): Promise<DeviceSummary | null> {
  const [device] = await listDevicesByImei(executor, imei);
  return device ?? null;
}
