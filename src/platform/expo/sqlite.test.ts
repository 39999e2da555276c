import { openDatabaseAsync } from 'expo-sqlite';

import { openSqlite } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async (parameters) => ({
      getAllAsync: async () => [parameters],
    })),
    finalizeAsync: jest.fn(async () => {}),
  };
  const prepareAsync = jest.fn(async () => statement);
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync });
  return { statement, prepareAsync };
}

it('returns each row as an array', async () => {
  mockStatement();
  const connection = await openSqlite('user.db');

  expect(await connection.executeStatement('SELECT ?, ?', ['a', 1])).toEqual([['a', 1]]);
});

it('finalizes a failed statement and keeps its original error', async () => {
  const { statement } = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await openSqlite('user.db');

  const result = connection.executeStatement('INSERT INTO item VALUES (1)', []);

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('prepares a repeated statement once', async () => {
  const { prepareAsync } = mockStatement();
  const connection = await openSqlite('user.db');

  await connection.executeStatement('SELECT ?', [1]);
  await connection.executeStatement('SELECT ?', [2]);

  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

it('prepares a statement again after it has failed', async () => {
  const { statement, prepareAsync } = mockStatement();
  const connection = await openSqlite('user.db');
  await connection.executeStatement('SELECT 1', []);
  statement.executeForRawResultAsync.mockRejectedValueOnce(new Error('database is locked'));
  await connection.executeStatement('SELECT 1', []).catch(() => {});

  await connection.executeStatement('SELECT 1', []);

  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

it('finalizes a statement when the cache exceeds 200', async () => {
  const { statement } = mockStatement();
  const connection = await openSqlite('user.db');

  for (let index = 0; index <= 200; index++)
    await connection.executeStatement(`SELECT ${index}`, []);

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
