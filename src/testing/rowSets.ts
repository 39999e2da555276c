export function buildRowSet(records) {
  if (records.length === 0) return null;
  const columns = Object.keys(records[0]);
  const rows = records.map((record) => columns.map((column) => record[column]));
  return { columns, rowCount: rows.length, rows: JSON.stringify(rows) };
}

export function parseRowSet(rowSet) {
  return JSON.parse(rowSet?.rows ?? '[]').map((row) =>
    Object.fromEntries(rowSet.columns.map((column, index) => [column, row[index]])),
  );
}
