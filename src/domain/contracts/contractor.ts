import { z } from 'zod';
import { syncedRecordSchema } from './fields';

export const contractorSchema = syncedRecordSchema.extend({
  name: z.string(),
  trades: z.array(z.string()),
  contactPhone: z.string(),
  active: z.boolean(),
});
export type Contractor = z.infer<typeof contractorSchema>;
