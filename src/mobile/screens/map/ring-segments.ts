import {
  sumRatingCounts,
  type DisplayRating,
  type RatingCounts,
} from '@standfast/domain';

/** Every rating present gets at least this share, so one unsafe asset among hundreds is visible. */
const MIN_SEGMENT_LENGTH = 0.06;

const RING_ORDER: DisplayRating[] = ['red', 'yellow', 'green', 'unassessed'];

/** `start` and `length` are fractions of the ring. */
export interface RingSegment {
  rating: DisplayRating;
  start: number;
  length: number;
}

export function getRingSegments(counts: RatingCounts): RingSegment[] {
  const ratings = RING_ORDER.filter(rating => counts[rating] > 0);
  const lengthPerAsset =
    (1 - ratings.length * MIN_SEGMENT_LENGTH) / sumRatingCounts(counts);
  const segments: RingSegment[] = [];
  let start = 0;
  for (const rating of ratings) {
    const length = MIN_SEGMENT_LENGTH + counts[rating] * lengthPerAsset;
    segments.push({ rating, start, length });
    start += length;
  }
  return segments;
}
