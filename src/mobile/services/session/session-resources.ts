import type { Clock } from '@standfast/domain';
import type { LocalDatabase } from '../../database/tables';
import type { DeviceServices } from '../../device/device-services';
import type { ApiClient } from '../api/api-client';

/**
 * What a service needs to act for one user. `database` and `apiClient` belong to
 * the same user, so one user's work cannot be sent as another's.
 */
export interface SessionResources {
  userId: string;
  device: DeviceServices;
  database: LocalDatabase;
  apiClient: ApiClient;
  /** Unaffected by the phone's clock. After a successful request, it is at most 15 minutes behind. */
  serverClock: Clock;
  /** Makes the screens read `database` again. */
  notifyDataChange: () => void;
}
