import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { RowSet } from '@/api/types';

import type { Transaction } from './connection';

/** Like `inArray`, with one parameter for any number of values. */
export function inJsonArray(column: SQLiteColumn | SQL, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Gives the expressions of the table's columns that are computed from those of a row set. */
type DeriveValues = (getValue: (column: string) => SQL) => Record<string, SQL>;

/**
 * Writes all rows in one statement, which is several times faster than binding each value.
 * Columns that the row set lacks keep their stored values, and those that `table` lacks are ignored.
 */
export async function upsertRowSet(
  transaction: Transaction,
  table: SQLiteTable,
  { columns, rows }: Pick<RowSet, 'columns' | 'rows'>,
  deriveValues?: DeriveValues,
): Promise<void> {
  const getValue = (column: string): string => `(tuple ->> '$[${columns.indexOf(column)}]')`;
  const keys = Object.keys(getTableColumns(table)).filter((key) => columns.includes(key));
  const derivedValues = deriveValues?.((column) => sql.raw(getValue(column))) ?? {};
  const names = [...keys, ...Object.keys(derivedValues)].map((key) => `"${toSnakeCase(key)}"`);
  const values = [sql.raw(keys.map(getValue).join(', ')), ...Object.values(derivedValues)];
  const storedRow = sql.raw(`(${names.join(', ')})`);
  const newRow = sql.raw(`(${names.map((name) => `excluded.${name}`).join(', ')})`);

  // OFFSET prevents subquery flattening, which would parse each tuple again for each column.
  const source = sql`select jsonb(value) as tuple from json_each(${rows}) limit -1 offset 0`;
  // Without a WHERE clause, SQLite parses ON CONFLICT as the condition of a join.
  await transaction.run(sql`
    insert into ${table} ${storedRow}
    select ${sql.join(values, sql`, `)} from (${source}) where true
    on conflict do update set ${storedRow} = ${newRow} where ${storedRow} is not ${newRow}`);
}

/** Columns that the first row leaves out keep their stored values. */
export async function upsertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.keys(getTableColumns(table)).filter((key) => key in firstRow);
  const tuples = rows.map((row: Record<string, unknown>) => columns.map((key) => row[key]));
  await upsertRowSet(transaction, table, { columns, rows: JSON.stringify(tuples) });
}
