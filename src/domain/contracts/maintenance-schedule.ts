import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  syncedRecordSchema,
} from './fields';

export const MIN_INTERVAL_MONTHS = 1;
export const MAX_INTERVAL_MONTHS = 60;

/** Keeps the later due dates in four-digit years, where string order is chronological. */
const MAX_NEXT_DUE = '2999-12-31';

export const scheduleFieldsSchema = z.object({
  title: createRequiredTextSchema(MAX_NAME_LENGTH),
  intervalMonths: z.int().min(MIN_INTERVAL_MONTHS).max(MAX_INTERVAL_MONTHS),
  nextDue: calendarDateSchema.refine(
    date => date <= MAX_NEXT_DUE,
    `must not be after ${MAX_NEXT_DUE}`,
  ),
  /** The firm that each task is allocated to. Null leaves the tasks as drafts. */
  contractorId: idSchema.nullable(),
  active: z.boolean(),
});

export const scheduleInputSchema = scheduleFieldsSchema.extend({
  id: idSchema,
  assetId: idSchema,
  contractorId: idSchema.nullable().default(null),
  active: z.boolean().default(true),
});
export type ScheduleInput = z.infer<typeof scheduleInputSchema>;

export const schedulePatchSchema = scheduleFieldsSchema.partial();
export type SchedulePatch = z.infer<typeof schedulePatchSchema>;

export const maintenanceScheduleSchema = syncedRecordSchema.extend({
  assetId: z.string(),
  title: z.string(),
  intervalMonths: z.number(),
  nextDue: z.string(),
  /** The day of the month that `nextDue` returns to after a shorter month. */
  anchorDay: z.number(),
  contractorId: z.string().nullable(),
  active: z.boolean(),
});
export type MaintenanceSchedule = z.infer<typeof maintenanceScheduleSchema>;
