import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './connection';

/** Like `inArray`, with one parameter for any number of values. */
export function inJsonArray(column: SQLiteColumn | SQL, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Writes all rows in one statement, which is several times faster than binding each value.
 * Columns that the first row leaves out keep their stored values.
 */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const keys = Object.keys(getTableColumns(table)).filter((key) => key in firstRow);
  const names = keys.map((key) => `"${toSnakeCase(key)}"`);
  const values = names.map((_name, index) => `tuple ->> '$[${index}]'`);
  const assignments = names.map((name) => `${name} = excluded.${name}`);
  const tuples = rows.map((row: Record<string, unknown>) => keys.map((key) => row[key]));

  // OFFSET prevents subquery flattening, which would parse each tuple again for each column.
  const source = sql`select jsonb(value) as tuple from json_each(${JSON.stringify(tuples)}) limit -1 offset 0`;
  // Without a WHERE clause, SQLite parses ON CONFLICT as the condition of a join.
  await transaction.run(sql`
    insert into ${table} (${sql.raw(names.join(', '))})
    select ${sql.raw(values.join(', '))} from (${source}) where true
    on conflict do update set ${sql.raw(assignments.join(', '))}`);
}
