import { setImmediate } from 'node:timers/promises';

import { sql } from 'drizzle-orm';

import { createFakePlatform } from '@/testing/platform';

import { openDatabase } from './connection';
import { orderTombstones, syncConflicts } from './schema/sync';

function openTestDatabase() {
  return openDatabase(createFakePlatform().openSqlite, 'test.db');
}

function insertRow(transaction, workOrderId) {
  return transaction.insert(orderTombstones).values({ workOrderId });
}

async function insertRowAndFail(transaction) {
  await insertRow(transaction, 'rolled-back');
  await setImmediate();
  throw new Error('callback failed');
}

test('a failing transaction rolls back without affecting an overlapping one', async () => {
  const database = await openTestDatabase();

  await Promise.allSettled([
    database.runTransaction(insertRowAndFail),
    database.runTransaction((transaction) => insertRow(transaction, 'committed')),
  ]);

  expect(await database.reader.select().from(orderTombstones)).toEqual([
    { workOrderId: 'committed' },
  ]);
});

test('a read does not see the rows of an open transaction', async () => {
  const database = await openTestDatabase();
  database.runTransaction(insertRowAndFail).catch(() => {});
  await setImmediate();

  expect(await database.reader.select().from(orderTombstones).get()).toBeUndefined();
});

test.each([
  ['a write', (transaction) => insertRow(transaction, 'order-1'), 1],
  ['a read', (transaction) => transaction.select().from(orderTombstones), 0],
  ['a rollback', insertRowAndFail, 0],
])('notifies listeners only of committed changes: %s', async (_name, callback, expectedCount) => {
  const database = await openTestDatabase();
  const listener = jest.fn();
  database.addCommitListener(listener);

  await database.runTransaction(callback).catch(() => {});

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('enforces foreign keys', async () => {
  const database = await openTestDatabase();

  const insertion = database.runTransaction((transaction) =>
    transaction.insert(syncConflicts).values({ workOrderId: 'missing', field: 'vehicleId' }),
  );

  await expect(insertion).rejects.toHaveProperty('cause.message', 'FOREIGN KEY constraint failed');
});

test('later transactions are durable after a failing one that is not', async () => {
  const database = await openTestDatabase();
  const synchronousFull = 2;

  await database.runTransaction(insertRowAndFail, { isDurable: false }).catch(() => {});

  expect(await database.reader.get(sql`pragma synchronous`)).toEqual([synchronousFull]);
});
