import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  syncedRecordSchema,
} from './fields';
import { positionSchema } from './geography';
import { safetyStatusSchema } from './safety';

export const MAX_ADDRESS_LENGTH = 300;

export const ASSET_CATEGORIES = [
  'school',
  'clinic',
  'shelter',
  'power',
  'water',
  'road',
  'bridge',
  'government',
  'other',
] as const;
export type AssetCategory = (typeof ASSET_CATEGORIES)[number];

export const CRITICALITIES = ['critical', 'high', 'normal'] as const;
export type Criticality = (typeof CRITICALITIES)[number];

export const assetFieldsSchema = positionSchema.extend({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  category: z.enum(ASSET_CATEGORIES),
  criticality: z.enum(CRITICALITIES),
  addressText: createTextSchema(MAX_ADDRESS_LENGTH),
});
export type AssetFields = z.infer<typeof assetFieldsSchema>;

export const assetInputSchema = assetFieldsSchema.extend({
  id: idSchema,
  addressText: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
  externalId: createRequiredTextSchema(MAX_NAME_LENGTH)
    .nullable()
    .default(null),
});
export type AssetInput = z.infer<typeof assetInputSchema>;

export const assetPatchSchema = assetFieldsSchema
  .extend({ archived: z.boolean() })
  .partial();
export type AssetPatch = z.infer<typeof assetPatchSchema>;

export const assetSchema = syncedRecordSchema.extend({
  /** A short identifier for use over a radio, such as A-0142. */
  code: z.string(),
  /** The asset's identifier in a register kept outside Standfast. */
  externalId: z.string().nullable(),
  name: z.string(),
  category: z.enum(ASSET_CATEGORIES),
  criticality: z.enum(CRITICALITIES),
  addressText: z.string(),
  ...positionSchema.shape,
  ...safetyStatusSchema.shape,
  archived: z.boolean(),
  updatedAt: z.string(),
});
export type Asset = z.infer<typeof assetSchema>;
