import { sql, type Expression, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { RatingSummary, Review } from '@midmak/domain/contract/reviews';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import { cutReviewPage, decodeReviewCursor } from '@midmak/domain/rules/reviewPaging';
import { summarizeRatings } from '@midmak/domain/rules/reviews';
import type { Context } from '../../context';
import { isInSubquery, lookUpRow } from '../../db/expressions';
import { fetchPage } from '../../db/pagination';
import type { DB } from '../../db/schema.generated';

interface ReviewFilter {
  storeId?: string;
  productId?: string;
}

function filterReviews(
  { db }: Context,
  { storeId, productId }: ReviewFilter,
): SelectQueryBuilder<DB, 'reviews', object> {
  let query = db.selectFrom('reviews');
  if (storeId) query = query.where('reviews.storeId', '=', storeId);
  if (productId) query = query.where('productId', '=', productId);
  return query;
}

function selectReviews(
  context: Context,
  filter: ReviewFilter,
): SelectQueryBuilder<DB, 'reviews' | 'products', Review> {
  return filterReviews(context, filter)
    .crossJoinLateral(lookUpRow('products', 'reviews.productId'))
    .select(['reviews.id', 'reviews.storeId', 'reviews.sequence', 'productId', 'stars', 'text'])
    .select(['buyerDisplay', 'reply', 'readBySeller', 'createdAt'])
    .select(['nameAr as productNameAr', 'nameEn as productNameEn']);
}

/** Finds a review of any store. */
export function findReview(context: Context, id: string): Promise<Review | undefined> {
  return selectReviews(context, {}).where('reviews.id', '=', id).executeTakeFirst();
}

export async function listReviewsUnreadFirst(
  context: Context,
  filter: ParsedInput<'listReviews'> & { storeId: string },
): Promise<Page<Review>> {
  const store = await context.db
    .selectFrom('stores')
    .select('revision')
    .where('id', '=', filter.storeId)
    .executeTakeFirstOrThrow();
  const { baseRevision, unreadBefore, readBefore } = decodeReviewCursor(filter.cursor, store.revision);
  const selectIds = (condition: RawBuilder<SqlBool>, before: number): Expression<unknown> =>
    filterReviews(context, filter)
      .select('id')
      .where(condition)
      .where('sequence', '<', before)
      .orderBy('sequence', 'desc')
      .limit(filter.limit + 1);
  const fetchReviews = (ids: Expression<unknown>): Promise<Review[]> =>
    selectReviews(context, {})
      .where(isInSubquery('reviews.id', ids))
      .orderBy('reviews.sequence', 'desc')
      .execute();

  // These are few, and ordering them in SQL would scan the store's reviews in that order.
  const newlyReadIds = filterReviews(context, filter).select('id').where('readRevision', '>', baseRevision);
  const unreadIds = selectIds(sql`not read_by_seller`, unreadBefore);
  const candidates = await fetchReviews(sql`${unreadIds} union all ${newlyReadIds}`);
  const unread = candidates.filter((review) => review.sequence < unreadBefore);
  const read = await fetchReviews(
    selectIds(sql`read_by_seller and read_revision <= ${baseRevision}`, readBefore),
  );
  return cutReviewPage({ unread, read }, filter.limit, baseRevision);
}

export function listReviewsNewestFirst(
  context: Context,
  filter: ParsedInput<'listPlatformReviews'>,
): Promise<Page<Review>> {
  let query = selectReviews(context, filter);
  if (filter.status) query = query.where('reply', filter.status === 'replied' ? 'is not' : 'is', null);
  return fetchPage(query, 'reviews', filter);
}

export async function getRatingSummary(context: Context, filter: ReviewFilter): Promise<RatingSummary> {
  const counts = await filterReviews(context, filter)
    .select((eb) => ['stars', eb.fn.countAll<number>().as('count')])
    .groupBy('stars')
    .execute();
  return summarizeRatings(counts);
}
