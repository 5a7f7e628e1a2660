import { useState } from 'react';
import { useFindCachedReview } from '@/hooks/queries/reviews';
import type { Review } from '@midmak/domain/contract/reviews';

/** Keeps a review among the unread ones for as long as the screen is open, so that reading it moves no row. */
export function useStableOrder(reviews: Review[] | undefined): Review[] | undefined {
  const findCachedReview = useFindCachedReview();
  const [pinnedReviews, setPinnedReviews] = useState<Review[]>([]);
  if (!reviews) return undefined;

  const pinnedIds = new Set(pinnedReviews.map((review) => review.id));
  const otherReviews = reviews.filter((review) => !pinnedIds.has(review.id));
  const newUnreadReviews = otherReviews.filter((review) => !review.readBySeller);
  if (newUnreadReviews.length > 0) {
    setPinnedReviews(
      [...pinnedReviews, ...newUnreadReviews].sort((first, second) => second.sequence - first.sequence),
    );
  }

  // A review that was just read may have moved beyond the pages that are loaded.
  const getLatestCopy = (pinned: Review): Review =>
    reviews.find(({ id }) => id === pinned.id) ?? findCachedReview(pinned.id) ?? pinned;
  return [...pinnedReviews.map(getLatestCopy), ...otherReviews];
}
