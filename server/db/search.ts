import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';
import { buildLikePatterns, normalizeSearchText } from '@midmak/domain/rules/text';
import type { PageBounds } from './pagination';

/** How many of the newest rows a search reads before it turns to the search index. */
export const RECENT_ROW_COUNT = 3000;
/** With more matches than this, reading on from the newest row fills a page sooner than sorting them all. */
export const MAX_INDEXED_MATCH_COUNT = 1000;

interface SearchParams {
  searchQuery?: string;
  searchPatterns?: string[];
}

export type PageParams = SearchParams & PageBounds & { storeId?: string };

interface PageFilters {
  /** Conditions on columns that the table's list indexes hold, so a row that fails costs no table access. */
  indexed: readonly Expression<SqlBool>[];
  /** A condition that reads another table. It is checked only for rows that match the search. */
  lookup?: Expression<SqlBool>;
}

export function getSearchParams(query: string | undefined): SearchParams {
  return query ? { searchQuery: normalizeSearchText(query), searchPatterns: buildLikePatterns(query) } : {};
}

/**
 * The ids of one page of `table` that pass the filters and match the search, if there is one.
 *
 * A frequent word fills the page from the newest rows, and a rare one is found in the search index. The full
 * scan is for a word that is frequent only in older rows. `coalesce` runs no step after the first that answers.
 */
export function selectPageIds(
  table: 'products' | 'orders',
  { indexed, lookup = sql`true` }: PageFilters,
  param: (name: keyof PageParams) => Expression<unknown>,
  hasParam: (name: keyof PageParams) => boolean,
): RawBuilder<string[]> {
  const storeId = hasParam('storeId') ? param('storeId') : undefined;
  const conditions = [...indexed, sql`sequence < ${param('endSequence')}`];
  if (storeId) conditions.push(sql`store_id = ${storeId}`);
  const isInRange = sql.join(conditions, sql` and `);
  const isListed = sql`${isInRange} and ${lookup}`;

  const allRows = sql.table(table);
  const selectIds = (rows: Expression<unknown>, condition: Expression<unknown>): RawBuilder<string[]> =>
    sql`array(select id from ${rows} where ${condition} order by sequence desc limit ${param('rowLimit')})`;
  if (!hasParam('searchQuery')) return selectIds(allRows, isListed);

  const isMatch = sql`search_text like all(${param('searchPatterns')})`;
  const recentRows = sql`
    (select * from ${allRows} where ${isInRange} order by sequence desc limit ${RECENT_ROW_COUNT}) as ${allRows}
  `;
  const matchedRows = sql`
    unnest(match_ids) as match_id, lateral (select * from ${allRows} where id = match_id limit 1) as ${allRows}
  `;
  return sql`(select coalesce(
    (select ids from (select ${selectIds(recentRows, sql`${isMatch} and ${lookup}`)} as ids offset 0) as page
      where cardinality(ids) = ${param('rowLimit')}),
    (select ${selectIds(matchedRows, isListed)}
      from find_search_matches(
        ${table}, ${storeId ?? null}, ${param('searchQuery')}, ${param('searchPatterns')}, ${MAX_INDEXED_MATCH_COUNT}
      ) as match_ids
      where match_ids is not null),
    ${selectIds(allRows, sql`${isListed} and ${isMatch}`)}
  ))::uuid[]`;
}
