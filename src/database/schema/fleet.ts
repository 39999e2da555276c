import { type SQL, sql } from 'drizzle-orm';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Company } from '@/api/types';

export const companies = sqliteTable('companies', {
  id: text().primaryKey(),
  name: text().notNull(),
  type: text().$type<Company['type']>().notNull(),
  contactName: text().notNull(),
  contactPhone: text().notNull(),
  fleetPlatformAddress: text(),
  updatedAt: text().notNull(),
  searchKey: text().notNull(),
});

// Plates and IMEIs are not unique here: a record created offline coexists with the server's
// duplicate until the push remaps its id. The indexes of both tables are in fleetIndexes.ts.
export const vehicles = sqliteTable('vehicles', {
  id: text().primaryKey(),
  companyId: text().notNull(),
  plate: text().notNull(),
  vin: text(),
  make: text().notNull(),
  model: text().notNull(),
  searchKey: text().notNull(),
});

export const devices = sqliteTable('devices', {
  id: text().primaryKey(),
  imei: text().notNull(),
  serial: text().notNull(),
  model: text().notNull(),
  firmware: text(),
  simPhoneNumber: text(),
  iccid: text(),
  vehicleId: text(),
  companyId: text(),
  carrierId: text(),
  searchKey: text().notNull(),
});

/** Takes normalised values. A normalised query has no space, so it cannot match across the two. */
export function buildDeviceSearchKey(imei: SQL | string, serial: SQL | string): SQL {
  return sql`${imei} || ' ' || ${serial}`;
}
