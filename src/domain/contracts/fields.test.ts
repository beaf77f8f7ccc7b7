import { describe, expect, it } from 'vitest';
import {
  calendarDateSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from './fields';

describe('idSchema', () => {
  it('converts a UUID to lower case', () => {
    const id = '7d63b223-a4d4-4189-8e25-133a1e5b5b9d';

    expect(idSchema.parse(id.toUpperCase())).toBe(id);
  });
});

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(calendarDateSchema.parse('2024-02-29')).toBe('2024-02-29');
  });

  it.for(['2025-02-29', '0000-01-01', '10/03/2025'])('rejects %s', date => {
    expect(calendarDateSchema.safeParse(date).success).toBe(false);
  });
});

describe('timestampSchema', () => {
  it('normalises an offset to UTC with milliseconds', () => {
    expect(timestampSchema.parse('2025-03-11T00:00:00+09:30')).toBe(
      '2025-03-10T14:30:00.000Z',
    );
  });

  it.for([
    '2025-03-10T12:00:00',
    '2025-02-30T12:00:00Z',
    '1899-12-31T12:00:00Z',
    '9999-12-31T23:00:00-09:00',
  ])('rejects %s', timestamp => {
    expect(timestampSchema.safeParse(timestamp).success).toBe(false);
  });
});

describe('createRequiredTextSchema', () => {
  it('trims before it checks maxLength', () => {
    expect(createRequiredTextSchema(5).parse(' Depot ')).toBe('Depot');
  });

  it('accepts a surrogate pair', () => {
    expect(createRequiredTextSchema(5).parse('\u{1F6A7}')).toBe('\u{1F6A7}');
  });

  it.for([' ', 'Depots', 'a\0b', 'a\uD83D', '\uDEA7a'])('rejects %j', text => {
    expect(createRequiredTextSchema(5).safeParse(text).success).toBe(false);
  });
});

describe('createOptionalTextSchema', () => {
  it.for([null, undefined])('parses %s to the empty string', value => {
    expect(createOptionalTextSchema(5).parse(value)).toBe('');
  });
});
