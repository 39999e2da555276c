import { sql } from 'drizzle-orm';

import type { Transaction } from './connection';

const INDEX_DEFINITIONS = [
  'vehicles_search_key_index on vehicles (search_key, id)',
  'devices_search_key_index on devices (search_key)',
  'devices_vehicle_id_index on devices (vehicle_id) where vehicle_id is not null',
];

/**
 * Runs with the last page of a pull, and not as a migration: each page of a first sync would rewrite
 * most of these indexes. Until then, queries scan the tables.
 */
export async function createMissingFleetIndexes(transaction: Transaction): Promise<void> {
  for (const definition of INDEX_DEFINITIONS) {
    await transaction.run(sql.raw(`create index if not exists ${definition}`));
  }
}
