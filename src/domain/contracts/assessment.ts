import { z } from 'zod';
import {
  createOptionalTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  syncedRecordSchema,
  timestampSchema,
} from './fields';
import { positionSchema } from './geography';
import { HAZARDS, RATINGS } from './safety';

export const DAMAGE_LEVELS = [0, 1, 2, 3, 4] as const;
export type DamageLevel = (typeof DAMAGE_LEVELS)[number];

export const MAX_RAPID_ASSESSMENT_PHOTO_COUNT = 10;

/** What the assessor observed on site. */
export const findingsSchema = z.object({
  rating: z.enum(RATINGS),
  damageLevel: z.literal(DAMAGE_LEVELS),
  hazards: z.array(z.enum(HAZARDS)).max(HAZARDS.length).default([]),
  restrictions: createOptionalTextSchema(MAX_NOTE_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type Findings = z.infer<typeof findingsSchema>;

export const assessmentInputSchema = findingsSchema.extend({
  id: idSchema,
  assetId: idSchema,
  eventId: idSchema,
  type: z.literal('rapid'),
  ...positionSchema.shape,
  /** The accuracy of the GPS fix. Null when the position was entered by hand. */
  accuracyMetres: z.number().nonnegative().nullable().default(null),
  capturedAt: timestampSchema,
  /**
   * The asset's `ratedAt` in the phone's replica at the time of capture. It
   * orders this assessment after that rating without reliance on any clock.
   */
  previousRatedAt: timestampSchema.nullable().default(null),
});
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;

export const assessmentSchema = syncedRecordSchema.extend({
  assetId: z.string(),
  eventId: z.string(),
  type: z.enum(['rapid', 'detailed']),
  assessorId: z.string(),
  rating: z.enum(RATINGS),
  damageLevel: z.literal(DAMAGE_LEVELS),
  hazards: z.array(z.enum(HAZARDS)),
  restrictions: z.string(),
  note: z.string(),
  ...positionSchema.shape,
  accuracyMetres: z.number().nullable(),
  /** The time of capture, corrected for the error of the phone's clock. */
  capturedAt: z.string(),
  /** The uncorrected value that the phone sent. */
  deviceCapturedAt: z.string(),
  isTimeUncertain: z.boolean(),
  arrivedAfterClosing: z.boolean(),
  syncedAt: z.string(),
});
export type Assessment = z.infer<typeof assessmentSchema>;
