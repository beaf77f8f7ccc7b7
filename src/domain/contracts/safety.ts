import { z } from 'zod';

/** In ascending order of severity. */
export const RATINGS = ['green', 'yellow', 'red'] as const;
export type Rating = (typeof RATINGS)[number];

export const DISPLAY_RATINGS = [...RATINGS, 'unassessed'] as const;
export type DisplayRating = (typeof DISPLAY_RATINGS)[number];

export const HAZARDS = [
  'collapse',
  'leaning',
  'structuralDamage',
  'roofDamage',
  'fallingDebris',
  'groundMovement',
  'liveWires',
  'gasOrFuel',
  'floodwater',
  'sewage',
  'asbestos',
  'fallenTrees',
  'other',
] as const;
export type Hazard = (typeof HAZARDS)[number];

/** The fields of an asset that are derived from its assessments. */
export const safetyStatusSchema = z.object({
  latestRating: z.enum(RATINGS).nullable(),
  /** The `capturedAt` of the assessment that set `latestRating`. */
  ratedAt: z.string().nullable(),
  hazards: z.array(z.enum(HAZARDS)),
  restrictions: z.string(),
});
export type SafetyStatus = z.infer<typeof safetyStatusSchema>;

export const warningsSchema = safetyStatusSchema.pick({
  hazards: true,
  restrictions: true,
});
export type Warnings = z.infer<typeof warningsSchema>;
