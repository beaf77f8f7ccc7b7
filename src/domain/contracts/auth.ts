import { z } from 'zod';
import { createRequiredTextSchema } from './fields';
import { emailSchema, userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 256;
const MAX_TOKEN_LENGTH = 256;

export const loginInputSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type LoginInput = z.infer<typeof loginInputSchema>;

export const inviteAcceptanceInputSchema = z.object({
  token: createRequiredTextSchema(MAX_TOKEN_LENGTH),
  password: z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH),
});
export type InviteAcceptanceInput = z.infer<typeof inviteAcceptanceInputSchema>;

export const passwordChangeInputSchema = z.object({
  currentPassword: loginInputSchema.shape.password,
  newPassword: inviteAcceptanceInputSchema.shape.password,
});
export type PasswordChangeInput = z.infer<typeof passwordChangeInputSchema>;

export const refreshTokenInputSchema = z.object({
  refreshToken: createRequiredTextSchema(MAX_TOKEN_LENGTH),
});

export const credentialsSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Credentials = z.infer<typeof credentialsSchema>;
