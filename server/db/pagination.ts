import { sql, type SelectQueryBuilder } from 'kysely';
import type { Page, PageInput } from '@midmak/domain/contract/route';
import type { DB } from './schema.generated';

export interface PageBounds {
  /** The exclusive upper bound of `sequence`. */
  endSequence: number;
  /** One more than the page holds, which tells whether another page follows. */
  rowLimit: number;
}

export function getPageBounds({ limit, cursor }: PageInput): PageBounds {
  return { endSequence: cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER, rowLimit: limit + 1 };
}

export function cutPage<Row extends { sequence: number }>(rows: Row[], { limit }: PageInput): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null };
}

/** One page, newest first, by the immutable `sequence` of `table`. */
export async function fetchPage<Schema, Tables extends keyof Schema, Row extends { sequence: number }>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  table: keyof DB,
  page: PageInput,
): Promise<Page<Row>> {
  const { endSequence, rowLimit } = getPageBounds(page);
  const sequence = sql.ref<number>(`${table}.sequence`);
  const rows: Row[] = await query
    .where(sequence, '<', endSequence)
    .orderBy(sequence, 'desc')
    .limit(rowLimit)
    .execute();
  return cutPage(rows, page);
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
