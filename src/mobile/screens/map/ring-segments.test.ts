import { createRatingCounts } from '@standfast/domain';
import { getRingSegments } from './ring-segments';

describe('getRingSegments', () => {
  it('gives a single rating the whole ring', () => {
    expect(getRingSegments(createRatingCounts({ green: 7 }))).toEqual([
      { rating: 'green', start: 0, length: expect.closeTo(1) },
    ]);
  });

  it('fills the ring without gaps, most severe rating first', () => {
    expect(
      getRingSegments({ unassessed: 3, green: 3, yellow: 3, red: 3 }),
    ).toEqual([
      { rating: 'red', start: 0, length: expect.closeTo(0.25) },
      {
        rating: 'yellow',
        start: expect.closeTo(0.25),
        length: expect.closeTo(0.25),
      },
      {
        rating: 'green',
        start: expect.closeTo(0.5),
        length: expect.closeTo(0.25),
      },
      {
        rating: 'unassessed',
        start: expect.closeTo(0.75),
        length: expect.closeTo(0.25),
      },
    ]);
  });

  it('gives 1 red among 5,000 greens 6% of the ring', () => {
    expect(
      getRingSegments(createRatingCounts({ red: 1, green: 5000 })),
    ).toMatchObject([
      { rating: 'red', length: expect.closeTo(0.06) },
      { rating: 'green', length: expect.closeTo(0.94) },
    ]);
  });
});
