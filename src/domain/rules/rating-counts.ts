import { DISPLAY_RATINGS, type DisplayRating } from '../contracts/safety';

export type RatingCounts = Record<DisplayRating, number>;

export function createRatingCounts(
  counts: Partial<RatingCounts> = {},
): RatingCounts {
  return { green: 0, yellow: 0, red: 0, unassessed: 0, ...counts };
}

export function sumRatingCounts(counts: RatingCounts): number {
  return DISPLAY_RATINGS.reduce((sum, rating) => sum + counts[rating], 0);
}
