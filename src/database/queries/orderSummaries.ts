import { and, count, desc, eq, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { normalizeIdentifier } from '@/domain/identifiers';
import { getOrderStatus, type OrderProgress, type OrderStatus } from '@/domain/orderStatus';
import { getCompanySearchKey } from '@/domain/searchKeys';

import type { Executor } from '../connection';
import { definePreparedQuery, LIMIT_PLACEHOLDER } from '../preparedQuery';
import { buildIsCleanCondition, type OrderSyncState, selectOrderSyncState } from './syncState';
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

const category = sql<OrderCategory>`case
  when ${workOrders.syncedAt} is not null and ${buildIsCleanCondition(workOrders.id)} then 'synced'
  else ${workOrders.progress} end`;

const filterName = sql.placeholder('filter');
const identifier = sql.placeholder('identifier');
const companyKey = sql.placeholder('companyKey');

/** Takes `getSearchParameters`. A cancelled order stays listed only if work on it had started. */
export const isListed = and(
  or(isNull(workOrders.cancelledAt), ne(workOrders.progress, 'open')),
  or(
    sql`${identifier} = ''`,
    sql`instr(replace(${workOrders.number}, '-', ''), ${identifier})`,
    sql`${workOrders.companyId} in (select id from ${companies} where instr(search_key, ${companyKey}))`,
    sql`${workOrders.vehicleId} in (select id from ${vehicles} where instr(search_key, ${identifier}))`,
  ),
);

export function getSearchParameters(searchText: string): Record<string, string> {
  return {
    identifier: normalizeIdentifier(searchText),
    companyKey: getCompanySearchKey({ name: searchText }),
  };
}

const summaryColumns = {
  ...orderColumns,
  plate: vehicles.plate,
  make: vehicles.make,
  model: vehicles.model,
  companyName: companies.name,
  templateName: templates.name,
  syncState: selectOrderSyncState(workOrders.id),
};
const summaryTuple = sql`json_array(${sql.join(Object.values(summaryColumns), sql`, `)})`;

/** Follows the order of `summaryColumns`. A loop over its keys is several times slower. */
function parseSummary(values: unknown[]): OrderSummary {
  const order = {
    id: values[0],
    number: values[1],
    progress: values[2],
    siteAddress: values[3],
    scheduledAt: values[4],
    startedAt: values[5],
    completedAt: values[6],
    cancelledAt: values[7],
    signOff: values[8] && workOrders.signOff.mapFromDriverValue(values[8]),
    failureReason: values[9],
    syncedAt: values[10],
    plate: values[11],
    make: values[12],
    model: values[13],
    companyName: values[14],
    templateName: values[15],
  } as OrderSummary;
  order.status = getOrderStatus(order, values[16] as OrderSyncState);
  return order;
}

function defineSummaryQuery(
  condition: SQL | undefined,
  ...ordering: SQL[]
): (executor: Executor, limit: number, parameters?: object) => Promise<OrderSummary[]> {
  // Passing one JSON text from SQLite to JavaScript is faster than passing each value.
  const prepareQuery = definePreparedQuery((executor) => {
    const tuples = executor
      .select({ tuple: summaryTuple.as('tuple') })
      .from(workOrders)
      .innerJoin(vehicles, eq(vehicles.id, workOrders.vehicleId))
      .innerJoin(companies, eq(companies.id, workOrders.companyId))
      .innerJoin(
        templates,
        eq(templates.id, sql`coalesce(${workOrders.pinnedTemplateId}, ${workOrders.templateId})`),
      )
      .where(condition)
      .orderBy(...ordering)
      .limit(LIMIT_PLACEHOLDER)
      .as('tuples');
    return executor.select({ json: sql<string | null>`group_concat(tuple)` }).from(tuples);
  });
  return async (executor, limit, parameters) => {
    const result = await prepareQuery(executor).get({ ...parameters, limit });
    return (JSON.parse(`[${result?.json ?? ''}]`) as unknown[][]).map(parseSummary);
  };
}

// Each part is a range of one index, so the long history is never sorted.
const listCurrentOrders = defineSummaryQuery(
  and(isNull(workOrders.syncedAt), sql`${filterName} in ('all', ${workOrders.progress})`, isListed),
  sql`${workOrders.scheduledAt} nulls last, ${workOrders.createdAt} desc`,
);
const listSyncedOrders = defineSummaryQuery(
  and(isNotNull(workOrders.syncedAt), sql`${filterName} in ('all', ${category})`, isListed),
  desc(workOrders.syncedAt),
);

/** Lists current orders by schedule, unscheduled ones last, then synced orders from the newest. */
export async function listOrderSummaries(
  executor: Executor,
  { filter, searchText, limit }: OrderListOptions,
): Promise<OrderSummary[]> {
  const parameters = { ...getSearchParameters(searchText), filter };
  const currentOrders =
    filter === 'synced' ? [] : await listCurrentOrders(executor, limit, parameters);
  if (currentOrders.length === limit) return currentOrders;
  const syncedOrders = await listSyncedOrders(executor, limit - currentOrders.length, parameters);
  return [...currentOrders, ...syncedOrders];
}

/** Appends the orders in progress that are beyond `limit`, because the list pins one on top. */
export async function listOrdersIncludingStarted(
  executor: Executor,
  options: OrderListOptions,
): Promise<OrderSummary[]> {
  const orders = await listOrderSummaries(executor, options);
  if (options.filter !== 'all' || orders.length < options.limit) return orders;
  const listedIds = new Set(orders.map(({ id }) => id));
  const startedOrders = await listOrderSummaries(executor, { ...options, filter: 'in_progress' });
  return [...orders, ...startedOrders.filter(({ id }) => !listedIds.has(id))];
}

/** The orders whose vehicle still needs a visit, in the order of their schedule. */
export function listUnvisitedSites(
  executor: Executor,
): Promise<Pick<WorkOrder, 'id' | 'companyId' | 'siteAddress' | 'scheduledAt'>[]> {
  const { id, companyId, siteAddress, syncedAt, completedAt, cancelledAt, signOff } = workOrders;
  return executor
    .select({ id, companyId, siteAddress, scheduledAt: workOrders.scheduledAt })
    .from(workOrders)
    .where(and(...[syncedAt, completedAt, cancelledAt, signOff].map(isNull)))
    .orderBy(sql`${workOrders.scheduledAt} nulls last`, workOrders.createdAt);
}

const listOrdersById = defineSummaryQuery(eq(workOrders.id, sql.placeholder('id')));

export async function findOrderSummary(
  executor: Executor,
  id: string,
): Promise<OrderSummary | null> {
  const [order] = await listOrdersById(executor, 1, { id });
  return order ?? null;
}

export async function countOrders(executor: Executor, searchText: string): Promise<OrderCounts> {
  const rows = await executor
    .select({ category: category.as('category'), orderCount: count() })
    .from(workOrders)
    .where(isListed)
    .groupBy(sql`category`)
    .all(getSearchParameters(searchText));

  const counts = { all: 0, open: 0, in_progress: 0, completed: 0, synced: 0 };
  for (const row of rows) {
    counts[row.category] = row.orderCount;
    counts.all += row.orderCount;
  }
  return counts;
}
