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
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: async () => statement });
  return statement;
}

it('returns each row as an array', async () => {
  mockStatement();
  const connection = await openSqlite('user.db');

  expect(await connection.executeStatement('SELECT ?, ?', ['a', 1])).toEqual([['a', 1]]);
});

it('finalizes a failed statement and keeps its original error', async () => {
  const statement = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await openSqlite('user.db');

  const result = connection.executeStatement('INSERT INTO item VALUES (1)', []);

  await expect(result).rejects.toThrow('UNIQUE constraint failed');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
