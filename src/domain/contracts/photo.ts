import { z } from 'zod';
import { idSchema, syncedRecordSchema, timestampSchema } from './fields';
import { positionSchema } from './geography';

export const PHOTO_LONG_EDGE_PIXELS = 1600;
export const PHOTO_QUALITY_PERCENT = 80;
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

/** Multipart fields are strings. */
const multipartNumberSchema = z.string().trim().min(1).transform(Number);
const dimensionSchema = multipartNumberSchema.pipe(z.int32().positive());

export const photoInputSchema = z.object({
  id: idSchema,
  ownerType: z.literal('assessment'),
  ownerId: idSchema,
  width: dimensionSchema,
  height: dimensionSchema,
  lat: multipartNumberSchema
    .pipe(positionSchema.shape.lat)
    .nullable()
    .default(null),
  lng: multipartNumberSchema
    .pipe(positionSchema.shape.lng)
    .nullable()
    .default(null),
  takenAt: timestampSchema,
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const photoQuerySchema = z.object({
  size: z.enum(['full', 'thumbnail']).default('full'),
});
export type PhotoSize = z.infer<typeof photoQuerySchema>['size'];

export const photoSchema = syncedRecordSchema.extend({
  ownerType: z.enum(['assessment', 'task']),
  ownerId: z.string(),
  authorId: z.string(),
  width: z.number(),
  height: z.number(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  takenAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;
