import { z } from 'zod';

const MAX_AREA_RADIUS_KM = 2000;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

export const areaCircleSchema = positionSchema.extend({
  radiusKm: z.number().positive().max(MAX_AREA_RADIUS_KM),
});
export type AreaCircle = z.infer<typeof areaCircleSchema>;

export const boundsSchema = z.object({
  north: z.number(),
  south: z.number(),
  east: z.number(),
  west: z.number(),
});
export type Bounds = z.infer<typeof boundsSchema>;

export const territorySchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  /** The current offset of `timeZone`. Phones use it because Hermes misparses zone rules. */
  utcOffsetMinutes: z.number(),
  bounds: boundsSchema,
});
export type Territory = z.infer<typeof territorySchema>;
