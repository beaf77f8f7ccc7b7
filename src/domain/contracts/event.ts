import { z } from 'zod';
import {
  calendarDateSchema,
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  syncedRecordSchema,
} from './fields';
import { areaCircleSchema } from './geography';

export const EVENT_TYPES = [
  'cyclone',
  'flood',
  'fire',
  'storm',
  'other',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const eventFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  type: z.enum(EVENT_TYPES),
  startDate: calendarDateSchema,
  areaName: createRequiredTextSchema(MAX_NAME_LENGTH),
  /** Null means the whole territory. */
  areaCircle: areaCircleSchema.nullable(),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventInputSchema = eventFieldsSchema.extend({
  id: idSchema,
  areaCircle: areaCircleSchema.nullable().default(null),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventPatchSchema = eventFieldsSchema.partial();
export type EventPatch = z.infer<typeof eventPatchSchema>;

export const eventSchema = syncedRecordSchema.extend({
  name: z.string(),
  type: z.enum(EVENT_TYPES),
  startDate: z.string(),
  endDate: z.string().nullable(),
  areaName: z.string(),
  areaCircle: areaCircleSchema.nullable(),
  status: z.enum(['active', 'closed']),
  closedAt: z.string().nullable(),
  createdBy: z.string(),
});
export type DisasterEvent = z.infer<typeof eventSchema>;
