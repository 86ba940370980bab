import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/**
 * Returns a SELECT of `rows`, for `orm.insert(table).select()`. The rows are one JSON parameter,
 * which is much faster than a bound parameter for each value.
 */
export function buildRowsQuery<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferSelect'][],
): SQL {
  const fieldNames = Object.keys(getTableColumns(table));
  const jsonFields = sql.raw(fieldNames.map((_name, index) => `value ->> ${index}`).join(', '));
  const json = JSON.stringify(rows.map((row) => fieldNames.map((name) => row[name])));
  // SQLite needs a WHERE clause between SELECT and ON CONFLICT.
  return sql`select ${jsonFields} from json_each(${json}) where true`;
}
