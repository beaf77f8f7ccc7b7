import type { Changes, User } from '@standfast/domain';
import { storeChangePage } from '../../../src/mobile/database/feed-state';
import { openUserDatabase } from '../../../src/mobile/database/open-database';
import { storeSignIn } from '../../../src/mobile/services/auth/stored-sign-in';
import type { FakeDevice } from '../device/fake-device';
import { createChangePage } from './replica-records';

/** Leaves `device` as it is after `user` has signed in and downloaded `changes`. */
export async function prepareSignedInDevice(
  device: FakeDevice,
  user: User,
  changes: Partial<Changes> = {},
): Promise<void> {
  const users = [user, ...(changes.users ?? [])];
  const database = await openUserDatabase(device.sqlDriver, user.id);
  await storeChangePage(
    database,
    createChangePage({ ...changes, users }),
    device.clock.now(),
  );
  await database.destroy();
  await storeSignIn(device.secureStorage, {
    user,
    accessToken: 'unused-access-token',
    refreshToken: 'unused-refresh-token',
  });
}
