import { z } from 'zod';
import { assetSchema } from './asset';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  syncedRecordSchema,
  timestampSchema,
  withNullishDefault,
} from './fields';
import { positionSchema } from './geography';
import { HAZARDS, RATINGS, warningsSchema } from './safety';

export const DAMAGE_LEVELS = [0, 1, 2, 3, 4] as const;
export type DamageLevel = (typeof DAMAGE_LEVELS)[number];

export const ASSESSMENT_TYPES = ['rapid', 'detailed'] as const;
export type AssessmentType = (typeof ASSESSMENT_TYPES)[number];

export const MAX_ASSESSMENT_PHOTO_COUNTS: Record<AssessmentType, number> = {
  rapid: 10,
  detailed: 30,
};

export const BUILDING_ELEMENTS = [
  'structure',
  'roof',
  'walls',
  'services',
  'access',
] as const;
export type BuildingElement = (typeof BUILDING_ELEMENTS)[number];

/** From very good to very poor. */
export const CONDITIONS = [1, 2, 3, 4, 5] as const;
export type Condition = (typeof CONDITIONS)[number];

const MAX_ESTIMATED_COST = 10_000_000_000;
export const MAX_RECOMMENDED_ACTION_COUNT = 20;
const MAX_ELEMENT_NOTE_LENGTH = 2000;

/** An asset can hold the restrictions of several assessments. */
const MAX_COMBINED_RESTRICTIONS_LENGTH = 10 * MAX_NOTE_LENGTH;

/** What the assessor observed on site. */
export const findingsSchema = z.object({
  rating: z.enum(RATINGS),
  damageLevel: z.literal(DAMAGE_LEVELS),
  hazards: withNullishDefault(z.array(z.enum(HAZARDS)).max(HAZARDS.length), []),
  restrictions: createOptionalTextSchema(MAX_NOTE_LENGTH),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});
export type Findings = z.infer<typeof findingsSchema>;

export const elementFindingSchema = z.object({
  element: z.enum(BUILDING_ELEMENTS),
  condition: z.literal(CONDITIONS),
  note: createOptionalTextSchema(MAX_ELEMENT_NOTE_LENGTH),
});
export type ElementFinding = z.infer<typeof elementFindingSchema>;

/** Can become the title of a task. */
export const recommendedActionSchema =
  createRequiredTextSchema(MAX_NAME_LENGTH);

/** What a detailed assessment adds to `findingsSchema`. */
export const detailedFindingsSchema = z.object({
  /** An element that was not inspected has no entry. */
  elements: withNullishDefault(
    z
      .array(elementFindingSchema)
      .max(BUILDING_ELEMENTS.length)
      .refine(
        findings =>
          new Set(findings.map(({ element }) => element)).size ===
          findings.length,
        'must not repeat an element',
      ),
    [],
  ),
  /** In Australian dollars. */
  estCost: z
    .number()
    .nonnegative()
    .max(MAX_ESTIMATED_COST)
    .nullable()
    .default(null),
  recommendedActions: withNullishDefault(
    z.array(recommendedActionSchema).max(MAX_RECOMMENDED_ACTION_COUNT),
    [],
  ),
});
export type DetailedFindings = z.infer<typeof detailedFindingsSchema>;

export const assessmentInputSchema = findingsSchema.extend({
  ...detailedFindingsSchema.shape,
  id: idSchema,
  assetId: idSchema,
  eventId: idSchema,
  type: z.enum(ASSESSMENT_TYPES),
  ...positionSchema.shape,
  /** The accuracy of the GPS fix. Null when the position was entered by hand. */
  accuracyMetres: z.number().nonnegative().nullable().default(null),
  capturedAt: timestampSchema,
  /**
   * The asset's `ratedAt` in the phone's replica at the time of capture. It
   * orders this assessment after that rating without reliance on any clock.
   */
  previousRatedAt: timestampSchema.nullable().default(null),
  /** The asset's warnings that the form showed; it can remove only these. Null means all. */
  knownWarnings: z
    .object({
      hazards: findingsSchema.shape.hazards,
      restrictions: createTextSchema(MAX_COMBINED_RESTRICTIONS_LENGTH),
    })
    .nullable()
    .default(null),
});
export type AssessmentInput = z.infer<typeof assessmentInputSchema>;

export const voidInputSchema = z.object({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH),
});
export type VoidInput = z.infer<typeof voidInputSchema>;

export const assessmentSchema = syncedRecordSchema.extend({
  assetId: z.string(),
  eventId: z.string(),
  type: z.enum(ASSESSMENT_TYPES),
  assessorId: z.string(),
  rating: z.enum(RATINGS),
  damageLevel: z.literal(DAMAGE_LEVELS),
  hazards: z.array(z.enum(HAZARDS)),
  restrictions: z.string(),
  knownWarnings: warningsSchema.nullable(),
  note: z.string(),
  elements: z.array(elementFindingSchema.extend({ note: z.string() })),
  estCost: z.number().nullable(),
  recommendedActions: z.array(z.string()),
  ...positionSchema.shape,
  accuracyMetres: z.number().nullable(),
  /** The time of capture, corrected for the error of the phone's clock. */
  capturedAt: z.string(),
  /** The uncorrected value that the phone sent. */
  deviceCapturedAt: z.string(),
  isTimeUncertain: z.boolean(),
  arrivedAfterClosing: z.boolean(),
  syncedAt: z.string(),
  /** When a coordinator decided that the remaining recommended actions need no task. */
  reviewedAt: z.string().nullable(),
  /** A voided assessment stays in the asset's history and counts nowhere else. */
  voidedAt: z.string().nullable(),
  voidedBy: z.string().nullable(),
  voidReason: z.string().nullable(),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export const voidResultSchema = z.object({
  assessment: assessmentSchema,
  /** With the safety status that its remaining assessments give it. */
  asset: assetSchema,
});
export type VoidResult = z.infer<typeof voidResultSchema>;
