import type { DeviceToken, User } from '@standfast/domain';
import type { Dependencies } from '../dependencies';

export function registerDeviceToken(
  { pushGateway }: Dependencies,
  actor: User,
  { token, platform }: DeviceToken,
): Promise<void> {
  return pushGateway.registerToken(actor.id, token, platform);
}
