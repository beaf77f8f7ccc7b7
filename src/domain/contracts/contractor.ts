import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  phoneSchema,
  syncedRecordSchema,
  withNullishDefault,
} from './fields';

const MAX_TRADE_COUNT = 20;
const MAX_TRADE_LENGTH = 40;

export const tradeSchema = createRequiredTextSchema(MAX_TRADE_LENGTH);

export const contractorFieldsSchema = z.object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  trades: z.array(tradeSchema).max(MAX_TRADE_COUNT),
  contactPhone: phoneSchema,
});
export type ContractorFields = z.infer<typeof contractorFieldsSchema>;

export const contractorInputSchema = contractorFieldsSchema.extend({
  id: idSchema,
  trades: withNullishDefault(contractorFieldsSchema.shape.trades, []),
  contactPhone: withNullishDefault(phoneSchema, ''),
});
export type ContractorInput = z.infer<typeof contractorInputSchema>;

export const contractorPatchSchema = contractorFieldsSchema
  .extend({ active: z.boolean() })
  .partial();
export type ContractorPatch = z.infer<typeof contractorPatchSchema>;

export const contractorSchema = syncedRecordSchema.extend({
  name: z.string(),
  trades: z.array(z.string()),
  contactPhone: z.string(),
  active: z.boolean(),
});
export type Contractor = z.infer<typeof contractorSchema>;
