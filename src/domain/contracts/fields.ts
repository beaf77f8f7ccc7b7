import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 5000;

/** A date in the territory's calendar, as YYYY-MM-DD. String order is chronological. */
export type CalendarDate = string;

/** An instant in the format of `Date.toISOString`. String order is chronological. */
export type Timestamp = string;

export const idSchema = z.uuid().toLowerCase();

export const calendarDateSchema = z.iso
  .date()
  .refine(date => date >= '1900-01-01', 'must not be before 1900-01-01');

/** Accepts any UTC offset and normalises the value to a `Timestamp`. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform(value => new Date(value).toISOString())
  .refine(timestamp => timestamp >= '1900', 'year must be 1900 to 9999');

/** Removes U+0000 and lone surrogates, which PostgreSQL cannot store. */
export function removeInvalidCharacters(text: string): string {
  // With the `u` flag, the range does not match the halves of a surrogate pair.
  return text.replace(/[\0\uD800-\uDFFF]/gu, '');
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(
      text => text === removeInvalidCharacters(text),
      'must not contain a NUL character or a lone surrogate',
    );
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1);
}

/** Null and an omitted value both parse to `defaultValue`. */
export function withNullishDefault<Output, Input>(
  schema: z.ZodType<Output, Input>,
  defaultValue: NoInfer<Output>,
): z.ZodType<Output, Input | null | undefined> {
  return schema.nullish().transform(value => value ?? defaultValue);
}

/** For a query or multipart value, where the empty string means omitted. */
export function omitEmptyString(value: unknown): unknown {
  return value === '' ? undefined : value;
}

export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string, string | null | undefined> {
  return withNullishDefault(createTextSchema(maxLength), '');
}

/** Empty, or digits with the punctuation that people write in a phone number. */
export const phoneSchema = z
  .string()
  .trim()
  .regex(/^(\+?[\d\s().-]{6,24})?$/);

/** The fields of every record in the change feed. */
export const syncedRecordSchema = z.object({
  id: z.string(),
  /** Increases on every write, so the higher of two copies of a record is the newer. */
  changeSequence: z.number(),
});
export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
