import { createFakeSqlite } from './fakeSqlite';

it('keeps only committed rows when a database is opened again', async () => {
  const openSqlite = createFakeSqlite();
  const first = await openSqlite('user.db');
  await first.executeScript('CREATE TABLE item (id); INSERT INTO item VALUES (1)');
  await first.executeScript('BEGIN; INSERT INTO item VALUES (2)');

  const second = await openSqlite('user.db');

  expect(await second.executeStatement('SELECT id FROM item WHERE id > ?', [0])).toEqual([[1]]);
});
