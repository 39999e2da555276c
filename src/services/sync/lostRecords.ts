import type { Transaction } from '@/database/connection';
import type { OutboxItem } from '@/database/schema/sync';
import {
  findCompany,
  findOrderRecords,
  isMovedItem,
  moveLastItemToFront,
} from '@/database/sync/lostRecords';
import { acknowledgeItems, updatePendingItems } from '@/database/sync/queues';

import type { SyncContext } from '../context';
import { enqueueDeviceItem } from '../devices/sim';
import { enqueueCompanyItem } from '../orders/companies';
import { enqueueOrderHeader } from '../orders/orderChange';
import { enqueueVehicleItem } from '../orders/vehicles';

const MISSING_RECORD_CODES = ['not_found', 'unknown_reference'];

async function resendCompany(
  context: SyncContext,
  transaction: Transaction,
  { payload }: OutboxItem,
): Promise<boolean> {
  const companyId = 'companyId' in payload ? payload.companyId : null;
  const company = companyId ? await findCompany(transaction, companyId) : undefined;
  if (company) await enqueueCompanyItem(context, transaction, company);
  return company !== undefined;
}

async function resendOrder(
  context: SyncContext,
  transaction: Transaction,
  failedItem: OutboxItem,
  workOrderId: string,
): Promise<boolean> {
  const records = await findOrderRecords(transaction, workOrderId);
  if (!records) {
    // A replayed item of an order that has left this phone. Nothing here can recreate the order.
    await acknowledgeItems(transaction, [failedItem], context.clock.now());
    return true;
  }

  for (const company of records.companies) await enqueueCompanyItem(context, transaction, company);
  for (const vehicle of records.vehicles) await enqueueVehicleItem(context, transaction, vehicle);
  for (const device of records.devices) await enqueueDeviceItem(context, transaction, device);
  await enqueueOrderHeader({ context, transaction, order: records.order });
  await moveLastItemToFront(transaction, workOrderId);
  return true;
}

/**
 * A restore loses what an admin created after the backup, and no replayed item brings that back.
 * Queues the records that `failedItem` refers to ahead of it, once. False leaves the item to reject.
 */
export async function resendLostRecords(
  context: SyncContext,
  transaction: Transaction,
  failedItem: OutboxItem,
  errorCode: string,
): Promise<boolean> {
  const { workOrderId, lastError } = failedItem;
  if (!MISSING_RECORD_CODES.includes(errorCode) || context.userRole !== 'technician') return false;
  if (isMovedItem(failedItem) || lastError === errorCode) return false;

  await updatePendingItems(transaction, [failedItem], { lastError: errorCode });
  return workOrderId === null
    ? resendCompany(context, transaction, failedItem)
    : resendOrder(context, transaction, failedItem, workOrderId);
}
