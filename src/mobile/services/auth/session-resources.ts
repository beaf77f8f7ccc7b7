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
  /** Makes the screens read `database` again. */
  notifyDataChange: () => void;
}
