import { useQueryClient } from '@tanstack/react-query';
import type { RatingSummary, Review } from '@midmak/domain/contract/reviews';
import type { PagedResource, Resource } from './resource';
import { getServerKey, useServerList, useServerQuery, useServerWrite, type Write } from './serverQueries';

export function useReviews(productId?: string): PagedResource<Review> {
  return useServerList('reviews', 'listReviews', { productId });
}

export function useRatingSummary(productId?: string): Resource<RatingSummary> {
  return useServerQuery('reviews', 'getRatingSummary', { productId });
}

export function useReview(id: string): Resource<Review> {
  return useServerQuery('reviews', 'getReview', { id });
}

/** Returns a function that gives `useReview` a review that is already known. */
export function useCacheReview(): (review: Review) => void {
  const queryClient = useQueryClient();
  return (review) =>
    queryClient.setQueryData(getServerKey('reviews', 'getReview', { id: review.id }), review);
}

/** Returns a function that finds the last response about one review, with no request. */
export function useFindCachedReview(): (id: string) => Review | undefined {
  const queryClient = useQueryClient();
  return (id) => queryClient.getQueryData(getServerKey('reviews', 'getReview', { id }));
}

export function useReviewWrite<Name extends 'markReviewRead' | 'replyToReview'>(name: Name): Write<Name> {
  return useServerWrite(name, ['reviews', 'home'], useCacheReview());
}
