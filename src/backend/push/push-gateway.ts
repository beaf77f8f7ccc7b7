import type { DeviceToken, UserNotification } from '@standfast/domain';

export type PushData = Pick<UserNotification, 'kind' | 'taskId'>;

export interface PushGateway {
  /** A token belongs to the user who registered it last, because phones are shared. */
  registerToken: (
    userId: string,
    token: string,
    platform: DeviceToken['platform'],
  ) => Promise<void>;
  /** Delivery is best effort: the change feed carries the notification in any case. */
  send: (
    userIds: string[],
    title: string,
    body: string,
    data: PushData,
  ) => Promise<void>;
}
