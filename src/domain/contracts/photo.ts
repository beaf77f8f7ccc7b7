import { z } from 'zod';
import { BUILDING_ELEMENTS } from './assessment';
import {
  idSchema,
  omitEmptyString,
  syncedRecordSchema,
  timestampSchema,
} from './fields';
import { positionSchema } from './geography';

export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 80;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

const PHOTO_OWNER_TYPES = ['assessment', 'task'] as const;

/** Multipart fields are strings. */
const multipartNumberSchema = z.string().trim().min(1).transform(Number);
const dimensionSchema = multipartNumberSchema.pipe(z.int32().positive());

function createOptionalNumberSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number | null> {
  return z
    .preprocess(omitEmptyString, multipartNumberSchema.pipe(schema).nullish())
    .default(null);
}

export const photoInputSchema = z.object({
  id: idSchema,
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: idSchema,
  width: dimensionSchema,
  height: dimensionSchema,
  lat: createOptionalNumberSchema(positionSchema.shape.lat),
  lng: createOptionalNumberSchema(positionSchema.shape.lng),
  takenAt: timestampSchema,
  /** For a detailed assessment's photo: the element that it shows. */
  element: z.enum(BUILDING_ELEMENTS).nullable().default(null),
  /** For a task's photo: the revision that the phone saw. Null means the current one. */
  revision: createOptionalNumberSchema(z.int32().nonnegative()),
  /** For a task's photo: the update that it is shown with, which may arrive after it. */
  taskUpdateId: idSchema.nullable().default(null),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const photoQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
});
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

export const photoSchema = syncedRecordSchema.extend({
  ownerType: z.enum(PHOTO_OWNER_TYPES),
  ownerId: z.string(),
  authorId: z.string(),
  width: z.number(),
  height: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  takenAt: z.string(),
  element: z.enum(BUILDING_ELEMENTS).nullable(),
  revision: z.number().nullable(),
  taskUpdateId: z.string().nullable(),
  /** The author's firm when they took it; null for government staff. */
  authorContractorId: z.string().nullable(),
});
export type Photo = z.infer<typeof photoSchema>;
