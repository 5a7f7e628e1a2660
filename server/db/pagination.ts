import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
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

/** Limits a query to one page, newest first, by the immutable `sequence` of `table`. */
export function limitToPage<Schema, Tables extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  table: keyof DB,
  getBound: (name: keyof PageBounds) => Expression<number>,
): SelectQueryBuilder<Schema, Tables, Row> {
  const sequence = sql.ref<number>(`${table}.sequence`);
  return query
    .where(sequence, '<', getBound('endSequence'))
    .orderBy(sequence, 'desc')
    .limit(getBound('rowLimit'));
}

export function cutPage<Row extends { sequence: number }>(rows: Row[], { limit }: PageInput): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1)?.sequence) : null };
}

export async function fetchPage<Schema, Tables extends keyof Schema, Row extends { sequence: number }>(
  query: SelectQueryBuilder<Schema, Tables, Row>,
  table: keyof DB,
  page: PageInput,
): Promise<Page<Row>> {
  const bounds = getPageBounds(page);
  const rows: Row[] = await limitToPage(query, table, (name) => sql.val(bounds[name])).execute();
  return cutPage(rows, page);
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}
