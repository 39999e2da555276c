import { randomUUID } from 'node:crypto';

import { createTestContext } from '@/testing/createTestContext';
import { insertOrder, insertRow } from '@/testing/insertRecords';

import { countOrders, listOrderSummaries, listOrdersIncludingStarted } from './orderSummaries';
import { outboxItems } from '../schema/sync';

const SYNCED = { progress: 'completed', syncedAt: '2026-03-01T12:00:00Z' };
const CANCELLED = { cancelledAt: '2026-03-01T12:00:00Z' };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

function listOrders(options = {}) {
  const defaults = { filter: 'all', searchText: '', limit: 50 };
  return listOrderSummaries(context.database.reader, { ...defaults, ...options });
}

async function listNumbers(options) {
  return (await listOrders(options)).map((order) => order.number);
}

test('orders by schedule, then unscheduled, then synced from the newest', async () => {
  await insertOrder(context, { number: 'WO-5', ...SYNCED, syncedAt: '2026-02-01T12:00:00Z' });
  await insertOrder(context, { number: 'WO-4', ...SYNCED });
  await insertOrder(context, { number: 'WO-3' });
  await insertOrder(context, { number: 'WO-2', scheduledAt: '2026-03-03T08:00:00Z' });
  await insertOrder(context, { number: 'WO-1', scheduledAt: '2026-03-02T08:00:00Z' });

  expect(await listNumbers()).toEqual(['WO-1', 'WO-2', 'WO-3', 'WO-4', 'WO-5']);
});

test('applies the limit across current and synced orders', async () => {
  await insertOrder(context, { number: 'WO-1' });
  await insertOrder(context, { number: 'WO-2', ...SYNCED });

  expect(await listNumbers({ limit: 1 })).toEqual(['WO-1']);
});

test.each(['gh 482', 'freres', 'wo-77'])('finds an order by "%s"', async (searchText) => {
  await insertOrder(context);
  await insertOrder(context, {
    number: 'WO-77',
    vehicle: { plate: 'GH-482-KL' },
    company: { name: 'Dubois Frères' },
  });

  expect(await listNumbers({ searchText })).toEqual(['WO-77']);
});

test('treats SQL wildcards in the search as text', async () => {
  await insertOrder(context);

  expect(await listNumbers({ searchText: '%' })).toEqual([]);
});

test('keeps an order with a sync error under the filter of its progress', async () => {
  const { id } = await insertOrder(context, { progress: 'in_progress' });
  const item = { id: randomUUID(), entity: 'workOrder', entityId: id, op: 'upsert', payload: {} };
  await insertRow(context, outboxItems, { ...item, workOrderId: id, state: 'rejected' });

  expect(await listOrders({ filter: 'in_progress' })).toMatchObject([{ status: 'sync_error' }]);
});

test('lists a cancelled order only if work had started', async () => {
  await insertOrder(context, { number: 'WO-1', ...CANCELLED });
  await insertOrder(context, { number: 'WO-2', ...CANCELLED, progress: 'in_progress' });

  expect(await listNumbers()).toEqual(['WO-2']);
});

test('counts the orders that match the search for each filter', async () => {
  await insertOrder(context);
  await insertOrder(context, { progress: 'completed' });
  await insertOrder(context, SYNCED);
  await insertOrder(context, { vehicle: { plate: 'GH-482-KL' } });

  const counts = await countOrders(context.database.reader, 'ab123');

  expect(counts).toEqual({ all: 3, open: 1, in_progress: 0, completed: 1, synced: 1 });
});

test('includes an order in progress that is beyond the limit', async () => {
  await insertOrder(context, { number: 'WO-1', scheduledAt: '2026-03-02T08:00:00Z' });
  await insertOrder(context, { number: 'WO-2', progress: 'in_progress' });
  const options = { filter: 'all', searchText: '', limit: 1 };

  const orders = await listOrdersIncludingStarted(context.database.reader, options);

  expect(orders.map(({ number }) => number)).toEqual(['WO-1', 'WO-2']);
});
