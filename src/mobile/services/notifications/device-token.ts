import { deviceTokenSchema, type DeviceToken } from '@standfast/domain';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../device/key-value-storage';
import type { SessionResources } from '../session/session-resources';

const STORAGE_KEY = 'installationId';

async function getInstallationId(
  settingsStorage: KeyValueStorage,
): Promise<string> {
  const storedId = await settingsStorage.getItem(STORAGE_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const installationId = createUuid();
  await settingsStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}

/** Idempotent. Every user of a phone registers the same token. */
export async function registerDeviceToken({
  device,
  apiClient,
}: SessionResources): Promise<void> {
  const data: DeviceToken = {
    token: await getInstallationId(device.settingsStorage),
    platform: device.platform,
  };
  await apiClient.requestJson(
    { method: 'POST', url: '/device-tokens', data },
    deviceTokenSchema,
  );
}
