import type { RowSet } from '@/api/types';

export function listRowIds(rowSet: RowSet | null): string[] {
  if (!rowSet) return [];
  const idIndex = rowSet.columns.indexOf('id');
  return (JSON.parse(rowSet.rows) as string[][]).flatMap((row) => row[idIndex] ?? []);
}

/** A row set has thousands of rows, so it is parsed only if its text contains one of `ids`. */
export function omitRows(rowSet: RowSet, ids: string[]): RowSet {
  if (!ids.some((id) => rowSet.rows.includes(id))) return rowSet;
  const idIndex = rowSet.columns.indexOf('id');
  const omittedIds = new Set<unknown>(ids);
  const rows = (JSON.parse(rowSet.rows) as unknown[][]).filter(
    (row) => !omittedIds.has(row[idIndex]),
  );
  return { ...rowSet, rowCount: rows.length, rows: JSON.stringify(rows) };
}

export function hasAnyRow(rowSet: RowSet | null, ids: string[]): boolean {
  return rowSet !== null && omitRows(rowSet, ids).rowCount < rowSet.rowCount;
}
