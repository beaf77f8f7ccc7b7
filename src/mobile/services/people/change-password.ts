import {
  userSchema,
  type PasswordChangeInput,
  type User,
} from '@standfast/domain';
import type { SessionResources } from '../session/session-resources';

export function changePassword(
  { apiClient }: SessionResources,
  input: PasswordChangeInput,
): Promise<User> {
  return apiClient.requestJson(
    { method: 'POST', url: '/auth/password', data: input },
    userSchema,
  );
}
