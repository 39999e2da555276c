import { createFakePlatform } from '@/testing/platform';

import { migrateDatabase } from './migrate';

const FIRST_SCRIPT = 'CREATE TABLE items (value); INSERT INTO items VALUES (1);';

async function openMigratedConnection() {
  const connection = await createFakePlatform().openSqlite('test.db');
  await migrateDatabase(connection, [FIRST_SCRIPT]);
  return connection;
}

test('applies only new scripts and keeps existing rows', async () => {
  const connection = await openMigratedConnection();

  await migrateDatabase(connection, [FIRST_SCRIPT, 'INSERT INTO items VALUES (2);']);

  expect(await connection.executeStatement('SELECT value FROM items', [])).toEqual([[1], [2]]);
});

test('a failing script leaves no partial change', async () => {
  const connection = await openMigratedConnection();

  const migration = migrateDatabase(connection, [FIRST_SCRIPT, 'DELETE FROM items; INVALID;']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(await connection.executeStatement('SELECT value FROM items', [])).toEqual([[1]]);
});

test('refuses a database written by a newer app version', async () => {
  const connection = await openMigratedConnection();

  await expect(migrateDatabase(connection, [])).rejects.toThrow('user_version 1 exceeds');
});
