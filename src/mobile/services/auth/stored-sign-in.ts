import type { Credentials } from '@standfast/domain';
import type { KeyValueStorage } from '../../device/key-value-storage';

const STORAGE_KEY = 'signIn';

/** What the app needs to resume a user's session after a restart, without a connection. */
export interface StoredSignIn {
  userId: string;
  email: string;
  refreshToken: string;
}

export async function storeSignIn(
  secureStorage: KeyValueStorage,
  { user, refreshToken }: Credentials,
): Promise<StoredSignIn> {
  const signIn = { userId: user.id, email: user.email ?? '', refreshToken };
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(signIn));
  return signIn;
}

export async function findStoredSignIn(
  secureStorage: KeyValueStorage,
): Promise<StoredSignIn | null> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  return json === null ? null : (JSON.parse(json) as StoredSignIn);
}

export function deleteStoredSignIn(
  secureStorage: KeyValueStorage,
): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}
