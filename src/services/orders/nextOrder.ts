import dayjs from 'dayjs';

import {
  findOrderSummary,
  listUnvisitedSites,
  type OrderSummary,
} from '@/database/queries/orderSummaries';
import type { WorkOrder } from '@/database/schema/workOrders';

import type { ServiceContext } from '../context';

type Site = Pick<WorkOrder, 'companyId' | 'siteAddress'>;

/** Ignores case and punctuation. Orders without an address share the site of their company. */
function getSiteKey({ companyId, siteAddress }: Site): string {
  return (
    siteAddress
      ?.toLowerCase()
      .match(/[\p{L}\p{N}]+/gu)
      ?.join(' ') ?? companyId
  );
}

export async function findNextOrderAtSite(
  { database, clock }: ServiceContext,
  site: Site,
): Promise<OrderSummary | null> {
  const orders = await listUnvisitedSites(database.reader);
  const siteKey = getSiteKey(site);
  const nextOrder = orders
    .filter(
      ({ scheduledAt }) => scheduledAt === null || !dayjs(scheduledAt).isAfter(clock.now(), 'day'),
    )
    .find((order) => getSiteKey(order) === siteKey);
  return nextOrder ? findOrderSummary(database.reader, nextOrder.id) : null;
}
