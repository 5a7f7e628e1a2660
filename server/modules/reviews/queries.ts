import type { SelectQueryBuilder } from 'kysely';
import type { RatingSummary, Review } from '@midmak/domain/contract/reviews';
import type { Page } from '@midmak/domain/contract/route';
import type { ParsedInput } from '@midmak/domain/contract/routes';
import { summarizeRatings } from '@midmak/domain/rules/reviews';
import type { Context } from '../../context';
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
    .innerJoin('products', 'products.id', 'reviews.productId')
    .selectAll('reviews')
    .select(['nameAr as productNameAr', 'nameEn as productNameEn']);
}

/** Finds a review of any store. */
export function findReview(context: Context, id: string): Promise<Review | undefined> {
  return selectReviews(context, {}).where('reviews.id', '=', id).executeTakeFirst();
}

/** Pages through the unread reviews, then the read ones. The cursor names the group and the sequence. */
export async function listReviewsUnreadFirst(
  context: Context,
  filter: ParsedInput<'listReviews'> & { storeId: string },
): Promise<Page<Review>> {
  const [cursorGroup, cursorSequence] = filter.cursor?.split('.') ?? [];
  const rows: Review[] = [];
  for (const group of cursorGroup === 'read' ? ['read'] : ['unread', 'read']) {
    const query = selectReviews(context, filter).where('readBySeller', '=', group === 'read');
    const page = await fetchPage(query, 'reviews', {
      limit: filter.limit + 1,
      cursor: group === cursorGroup ? cursorSequence : undefined,
    });
    rows.push(...page.items);
  }
  const lastRow = rows.length > filter.limit ? rows[filter.limit - 1] : undefined;
  return {
    items: rows.slice(0, filter.limit),
    nextCursor: lastRow ? `${lastRow.readBySeller ? 'read' : 'unread'}.${lastRow.sequence}` : null,
  };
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
