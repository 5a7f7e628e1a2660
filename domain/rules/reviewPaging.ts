import type { Review } from '../contract/reviews';
import type { Page } from '../contract/route';

/**
 * Reviews are listed in two groups, unread then read, each newest first. A review stays in the group
 * that it had at `baseRevision`, so one that is read between two pages is not listed twice.
 */
interface ReviewCursor {
  baseRevision: number;
  /** The exclusive upper bound of `sequence` in each group. */
  unreadBefore: number;
  readBefore: number;
}

const NO_BOUND = Number.MAX_SAFE_INTEGER;

export function decodeReviewCursor(cursor: string | undefined, storeRevision: number): ReviewCursor {
  if (!cursor) return { baseRevision: storeRevision, unreadBefore: NO_BOUND, readBefore: NO_BOUND };
  const [group, sequence, baseRevision] = cursor.split('.');
  return {
    baseRevision: Number(baseRevision),
    unreadBefore: group === 'unread' ? Number(sequence) : 0,
    readBefore: group === 'read' ? Number(sequence) : NO_BOUND,
  };
}

/** Each group holds its remaining reviews, or at least one more than `limit`. */
export function cutReviewPage(
  groups: { unread: readonly Review[]; read: readonly Review[] },
  limit: number,
  baseRevision: number,
): Page<Review> {
  const reviews = [...groups.unread, ...groups.read];
  const lastReview = reviews.length > limit ? reviews[limit - 1] : undefined;
  const lastGroup = groups.unread.length >= limit ? 'unread' : 'read';
  return {
    items: reviews.slice(0, limit),
    nextCursor: lastReview ? `${lastGroup}.${lastReview.sequence}.${baseRevision}` : null,
  };
}
