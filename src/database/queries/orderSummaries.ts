import { and, count, desc, eq, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { normalizeIdentifier } from '@/domain/identifiers';
import { getOrderStatus, type OrderProgress, type OrderStatus } from '@/domain/orderStatus';
import { getCompanySearchKey } from '@/domain/searchKeys';

import type { Executor } from '../connection';
import { selectOrderSyncState } from './syncState';
import { companies, vehicles } from '../schema/fleet';
import { templates } from '../schema/library';
import { type WorkOrder, workOrders } from '../schema/workOrders';

/** An order with a sync error stays in the category of its progress. */
type OrderCategory = OrderProgress | 'synced';
export type OrderFilter = OrderCategory | 'all';
export type OrderCounts = Record<OrderFilter, number>;

export interface OrderListOptions {
  filter: OrderFilter;
  searchText: string;
  limit: number;
}

const orderColumns = {
  id: workOrders.id,
  number: workOrders.number,
  progress: workOrders.progress,
  companyId: workOrders.companyId,
  siteAddress: workOrders.siteAddress,
  scheduledAt: workOrders.scheduledAt,
  startedAt: workOrders.startedAt,
  completedAt: workOrders.completedAt,
  cancelledAt: workOrders.cancelledAt,
  signOff: workOrders.signOff,
  failureReason: workOrders.failureReason,
  syncedAt: workOrders.syncedAt,
};

export interface OrderSummary extends Pick<WorkOrder, keyof typeof orderColumns> {
  status: OrderStatus;
  plate: string;
  make: string;
  model: string;
  companyName: string;
  templateName: string;
}

const syncState = selectOrderSyncState(workOrders.id);
const category = sql<OrderCategory>`case
  when ${workOrders.syncedAt} is not null and ${syncState} = 'clean' then 'synced'
  else ${workOrders.progress} end`;

/** A cancelled order stays listed only if work on it had started. */
export function buildListCondition(searchText: string): SQL | undefined {
  const isListed = or(isNull(workOrders.cancelledAt), ne(workOrders.progress, 'open'));
  const identifier = normalizeIdentifier(searchText);
  if (identifier === '') return isListed;

  const companyKey = getCompanySearchKey({ name: searchText });
  return and(
    isListed,
    or(
      sql`instr(replace(${workOrders.number}, '-', ''), ${identifier})`,
      sql`(select instr(search_key, ${identifier}) from ${vehicles} where id = ${workOrders.vehicleId})`,
      sql`(select instr(search_key, ${companyKey}) from ${companies} where id = ${workOrders.companyId})`,
    ),
  );
}

async function selectSummaries(
  executor: Executor,
  condition: SQL | undefined,
  ordering: SQL,
  limit: number,
): Promise<OrderSummary[]> {
  const rows = await executor
    .select({
      ...orderColumns,
      plate: vehicles.plate,
      make: vehicles.make,
      model: vehicles.model,
      companyName: companies.name,
      templateName: templates.name,
      state: syncState,
    })
    .from(workOrders)
    .innerJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
    .innerJoin(companies, eq(companies.id, workOrders.companyId))
    .innerJoin(
      templates,
      eq(templates.id, sql`coalesce(${workOrders.pinnedTemplateId}, ${workOrders.templateId})`),
    )
    .where(condition)
    .orderBy(ordering)
    .limit(limit);

  return rows.map(({ state, ...order }) => ({
    ...order,
    status: getOrderStatus(order, state),
  }));
}

/** Lists current orders by schedule, unscheduled ones last, then synced orders from the newest. */
export async function listOrderSummaries(
  executor: Executor,
  { filter, searchText, limit }: OrderListOptions,
): Promise<OrderSummary[]> {
  const condition = and(
    buildListCondition(searchText),
    filter === 'all' ? undefined : eq(category, filter),
  );
  // Each part is a range of one index, so the long history is never sorted.
  const currentOrders = await selectSummaries(
    executor,
    and(condition, isNull(workOrders.syncedAt)),
    sql`${workOrders.scheduledAt} nulls last, ${workOrders.createdAt} desc`,
    limit,
  );
  const syncedOrders = await selectSummaries(
    executor,
    and(condition, isNotNull(workOrders.syncedAt)),
    desc(workOrders.syncedAt),
    limit - currentOrders.length,
  );
  return [...currentOrders, ...syncedOrders];
}

/** The orders whose vehicle still needs a visit, in the order of their schedule. */
export function listUnvisitedOrders(executor: Executor): Promise<OrderSummary[]> {
  const { syncedAt, completedAt, cancelledAt, signOff, scheduledAt, createdAt } = workOrders;
  return selectSummaries(
    executor,
    and(...[syncedAt, completedAt, cancelledAt, signOff].map(isNull)),
    sql`${scheduledAt} nulls last, ${createdAt}`,
    Number.MAX_SAFE_INTEGER,
  );
}

export async function countOrders(executor: Executor, searchText: string): Promise<OrderCounts> {
  const rows = await executor
    .select({ category: category.as('category'), orderCount: count() })
    .from(workOrders)
    .where(buildListCondition(searchText))
    .groupBy(sql`category`);

  const counts = { all: 0, open: 0, in_progress: 0, completed: 0, synced: 0 };
  for (const row of rows) {
    counts[row.category] = row.orderCount;
    counts.all += row.orderCount;
  }
  return counts;
}
