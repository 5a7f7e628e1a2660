import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import type { DB } from './schema.generated';

/** Runs a query for one page, newest first, by the immutable `sequence` of `table`. */
export async function fetchPage<Schema, Tables extends keyof Schema, Row extends { sequence: number }>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  table: keyof DB,
  { limit, cursor }: PageInput,
): Promise<Page<Row>> {
  const sequence = sql.ref<number>(`${table}.sequence`);
  const rows: Row[] = await (cursor ? query.where(sequence, '<', Number(cursor)) : query)
    .orderBy(sequence, 'desc')
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
