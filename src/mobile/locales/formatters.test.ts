import { createEventRecord } from '../../../tests/support/phone/replica-records';
import {
  formatDistance,
  formatEventStatus,
  formatFileSize,
  formatOffset,
  formatTimestamp,
  joinDetails,
} from './formatters';
import { createI18n } from './i18n';

const { t } = createI18n();

describe('joinDetails', () => {
  it('omits the empty parts', () => {
    expect(joinDetails('A-0142', '', null, false, undefined, 'Clinic')).toBe(
      'A-0142 · Clinic',
    );
  });
});

describe('formatFileSize', () => {
  it.each([
    [1, '1\u00a0KB'],
    [999 * 1024, '999\u00a0KB'],
    [1000 * 1024, '1.0\u00a0MB'],
    [15 * 1024 * 1024, '15.0\u00a0MB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatFileSize(byteCount)).toBe(expectedText);
  });
});

describe('formatDistance', () => {
  it.each([
    [8.4, '8\u00a0m'],
    [347, '350\u00a0m'],
    [994, '990\u00a0m'],
    [995, '1.0\u00a0km'],
    [9949, '9.9\u00a0km'],
    [9950, '10\u00a0km'],
    [1_290_000, '1,290\u00a0km'],
  ])('formats %d m as %s', (metres, expectedText) => {
    expect(formatDistance(metres)).toBe(expectedText);
  });
});

describe('formatOffset', () => {
  const origin = { lat: -12.4, lng: 130.9 };

  it('gives the distance and the direction', () => {
    expect(formatOffset(t, origin, { lat: -12.41, lng: 130.89 })).toBe(
      '1.6\u00a0km south-west',
    );
  });

  it('gives no direction within 15 m', () => {
    expect(formatOffset(t, origin, { lat: -12.4001, lng: 130.9 })).toBe(
      'You’re here',
    );
  });
});

describe('formatTimestamp', () => {
  const calendar = { today: '2025-03-02', utcOffsetMinutes: 570 };

  it.each([
    ['2025-03-01T14:30:00.000Z', 'today 12:00\u00a0am'],
    ['2025-03-01T14:29:00.000Z', 'yesterday 11:59\u00a0pm'],
    ['2025-02-28T00:10:00.000Z', '28 Feb 2025, 9:40\u00a0am'],
  ])(
    'formats %s in the time of the territory as %s',
    (timestamp, expectedText) => {
      expect(formatTimestamp(t, timestamp, calendar)).toBe(expectedText);
    },
  );
});

describe('formatEventStatus', () => {
  it.each([
    [{ startDate: '2025-03-06' }, 'Active · day 1'],
    [{ startDate: '2025-03-07' }, 'Active · starts 7 Mar 2025'],
    [{ endDate: '2025-03-04' }, 'Closed · 4 Mar 2025'],
  ])('on 2025-03-06, formats %j as %s', (dates, expectedText) => {
    expect(formatEventStatus(t, createEventRecord(dates), '2025-03-06')).toBe(
      expectedText,
    );
  });
});
