export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  const rowsById = new Map<string, Row>();
  for (const row of rows) rowsById.set(row.id, row);
  return rowsById;
}
