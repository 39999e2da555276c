import type { PullPage } from '@/api/types';
import { getCompanySearchKey } from '@/domain/searchKeys';

import { upsertRows, upsertRowSet } from '../bulk';
import type { Transaction } from '../connection';
import { omitRows } from './rowSets';
import { listChangedKeys } from './unsentChanges';
import { buildDeviceSearchKey, companies, devices, vehicles } from '../schema/fleet';
import type { OutboxItem } from '../schema/sync';

/** Skips the records that `unsentItems` change. */
export async function savePulledFleet(
  transaction: Transaction,
  page: PullPage,
  unsentItems: OutboxItem[],
): Promise<void> {
  const unsentCompanyIds = listChangedKeys(unsentItems, 'company');
  const companyRows = page.companies
    .filter(({ id }) => !unsentCompanyIds.includes(id))
    .map((company) => ({ ...company, searchKey: getCompanySearchKey(company) }));
  await upsertRows(transaction, companies, companyRows);

  if (page.vehicles) {
    const rowSet = omitRows(page.vehicles, listChangedKeys(unsentItems, 'vehicle'));
    await upsertRowSet(transaction, vehicles, rowSet, (getValue) => ({
      searchKey: getValue('normalizedPlate'),
    }));
  }
  if (page.devices) {
    const rowSet = omitRows(page.devices, listChangedKeys(unsentItems, 'device'));
    await upsertRowSet(transaction, devices, rowSet, (getValue) => ({
      searchKey: buildDeviceSearchKey(getValue('imei'), getValue('serial')),
    }));
  }
}
