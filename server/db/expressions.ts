import { sql, type AliasedRawBuilder, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import type { DB } from './schema.generated';

/** `column in (values)` with a single array parameter. */
export function isAnyOf(
  column: string,
  values: readonly string[] | Expression<readonly string[]>,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** `column in (subquery)` as one index lookup for each value, where `in` would be planned as a join. */
export function isInSubquery(column: string, subquery: Expression<unknown>): RawBuilder<SqlBool> {
  return isAnyOf(column, sql`array(${subquery})`);
}

/** The row that `idColumn` refers to, for a lateral join. The limit rules out any plan but a lookup by key. */
export function lookUpRow<Table extends keyof DB>(
  table: Table,
  idColumn: string,
): AliasedRawBuilder<DB[Table], Table> {
  return sql<DB[Table]>`(select * from ${sql.table(table)} where id = ${sql.ref(idColumn)} limit 1)`.as(
    table,
  );
}

/** Writes `value` into the SQL text, so that a rare value gets a plan of its own. */
export function equalsEnumValue(column: string, value: string): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = ${sql.lit(value)}`;
}

/** Passes objects as one JSON parameter and reads them as a table, given the SQL type of each column. */
export function selectJsonRows<Row extends object>(
  rows: readonly Row[],
  columnTypes: { [Key in keyof Row]?: string },
): RawBuilder<Row> {
  const columnNames = Object.keys(columnTypes) as (keyof Row)[];
  const values = rows.map((row) => Object.fromEntries(columnNames.map((name) => [name, row[name]])));
  const definitions = Object.entries(columnTypes).map(([name, type]) => `"${name}" ${String(type)}`);
  return sql`json_to_recordset(${JSON.stringify(values)}) as source(${sql.raw(definitions.join(', '))})`;
}

/** A time inside a JSON aggregate, in the format of the API. */
export function formatTimestamp(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
