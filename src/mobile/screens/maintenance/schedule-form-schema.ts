import { scheduleFieldsSchema, type CalendarDate } from '@standfast/domain';
import dayjs from 'dayjs';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

const SEPARATED_DATE_PATTERN = /^(\d{1,2})[/.\-\s](\d{1,2})[/.\-\s](\d{4})$/;

/** For a keypad that has no separator key. */
const COMPACT_DATE_PATTERN = /^(\d{2})(\d{2})(\d{4})$/;

export function formatDateInput(date: CalendarDate): string {
  return dayjs(date).format('DD/MM/YYYY');
}

/** Converts day, month and year to YYYY-MM-DD, and returns any other text unchanged. */
function normaliseDateInput(text: string): string {
  const [, day, month, year] =
    SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text) ?? [];
  return day && month && year
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : text;
}

const { intervalMonths, nextDue } = scheduleFieldsSchema.shape;

/** The server's rules, applied to the text that the user types. */
export const scheduleFormSchema = scheduleFieldsSchema
  .omit({ active: true })
  .extend({
    intervalMonths: z
      .string()
      .trim()
      .regex(/^\d+$/)
      .transform(Number)
      .pipe(intervalMonths),
    // A pipe would show the user the technical messages of the server's schema.
    nextDue: z
      .string()
      .trim()
      .transform(normaliseDateInput)
      .refine(date => nextDue.safeParse(date).success),
  });

export type ScheduleFormValues = z.input<typeof scheduleFormSchema>;

export type ScheduleFormControl = Control<
  ScheduleFormValues,
  unknown,
  z.output<typeof scheduleFormSchema>
>;
