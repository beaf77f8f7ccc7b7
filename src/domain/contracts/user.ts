import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  MAX_NAME_LENGTH,
  phoneSchema,
  syncedRecordSchema,
  withNullishDefault,
} from './fields';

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

/** The fields that users can change on their own account. */
export const profileFieldsSchema = z.object({
  displayName: createRequiredTextSchema(MAX_NAME_LENGTH),
  phone: phoneSchema,
});
export type ProfileFields = z.infer<typeof profileFieldsSchema>;

export const userFieldsSchema = profileFieldsSchema.extend({
  email: emailSchema,
  role: z.enum(ROLES),
  /** Set exactly when `isContractorRole(role)`. */
  contractorId: idSchema.nullable(),
});
export type UserFields = z.infer<typeof userFieldsSchema>;

export const userInputSchema = userFieldsSchema.extend({
  id: idSchema,
  phone: withNullishDefault(phoneSchema, ''),
  contractorId: idSchema.nullable().default(null),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const userPatchSchema = userFieldsSchema
  .extend({ active: z.boolean() })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;

export const userSchema = syncedRecordSchema.extend({
  displayName: z.string(),
  /** Null when the reader may see only this user's name and phone. */
  email: z.string().nullable(),
  phone: z.string(),
  role: z.enum(ROLES),
  contractorId: z.string().nullable(),
  active: z.boolean(),
  /** False until the user accepts their first invite. */
  hasJoined: z.boolean(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export const invitationSchema = z.object({
  user: userSchema,
  /** Its fragment is the invite code. */
  inviteUrl: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;
