import { STAR_VALUES, type RatingSummary } from '../contract/reviews';

/** `counts` may name a star value any number of times. With no reviews the average is 0. */
export function summarizeRatings(counts: readonly { stars: number; count: number }[]): RatingSummary {
  const histogram = STAR_VALUES.map((stars) => ({
    stars,
    count: counts.filter((row) => row.stars === stars).reduce((sum, row) => sum + row.count, 0),
  }));
  const ratingCount = histogram.reduce((sum, row) => sum + row.count, 0);
  const starTotal = histogram.reduce((sum, row) => sum + row.stars * row.count, 0);
  const ratingAvg = ratingCount === 0 ? 0 : Math.round((starTotal * 100) / ratingCount) / 100;
  return { ratingAvg, ratingCount, histogram };
}
