import type { Clock } from '@standfast/domain';
import type { Mutex } from 'async-mutex';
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
  /** Serialises updates of the overdue reminders, which both sync and the mounted app make. */
  reminderMutex: Mutex;
  /** Makes the screens read `database` again. */
  notifyDataChange: () => void;
}
