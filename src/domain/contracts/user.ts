import { z } from 'zod';
import { syncedRecordSchema } from './fields';

export const ROLES = [
  'admin',
  'coordinator',
  'assessor',
  'contractorLead',
  'tradeStaff',
] as const;
export type Role = (typeof ROLES)[number];

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .pipe(z.email());

export const userSchema = syncedRecordSchema.extend({
  displayName: z.string(),
  /** Null when the reader may see only this user's name and phone. */
  email: z.string().nullable(),
  phone: z.string(),
  role: z.enum(ROLES),
  contractorId: z.string().nullable(),
  active: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;
