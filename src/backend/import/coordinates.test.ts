import { describe, expect, it } from 'vitest';
import { parseCoordinate } from './coordinates';

describe('parseCoordinate', () => {
  it.each([
    ['-12.383', -12.383],
    ['-12,383', -12.383],
    ['−12.383', -12.383],
    ['+130.852', 130.852],
    ['-1.2383e+01', -12.383],
    ['-12.383°', -12.383],
    ['12.383 S', -12.383],
    ['-12.383 s', -12.383],
    ['E130.852', 130.852],
    [`12°22'58.8"S`, -12.383],
    ['130° 51′ 7.2″ E', 130.852],
    [`S 12° 22.98'`, -12.383],
  ])('reads %s as %d', (text, expectedDegrees) => {
    expect(parseCoordinate(text)).toBeCloseTo(expectedDegrees, 6);
  });

  it.each(['', 'n/a', '#REF!', 'Infinity', '0x10', '1.234,5', `12°75'S`])(
    'returns null for "%s"',
    text => {
      expect(parseCoordinate(text)).toBeNull();
    },
  );
});
