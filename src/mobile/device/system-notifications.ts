import type { Timestamp } from '@standfast/domain';

export type NotificationPriority = 'urgent' | 'high' | 'normal';

export interface SystemNotification {
  id: string;
  title: string;
  body: string;
  priority: NotificationPriority;
}

/** The operating system's notification banners and list. */
export interface SystemNotifications {
  /** Never shows the system's permission prompt. */
  isPermissionGranted: () => Promise<boolean>;
  /** The system stops showing its prompt once the user has decided. Does not reject. */
  requestPermission: () => Promise<void>;
  /** Replaces a displayed notification that has the same `id`. Does nothing without permission. */
  displayNotification: (notification: SystemNotification) => Promise<void>;
  /**
   * Has the system display `notification` at or after `displayAt`, also while the app is
   * closed. Replaces a scheduled notification that has the same `id`. Requires permission.
   */
  scheduleNotification: (
    notification: SystemNotification,
    displayAt: Timestamp,
  ) => Promise<void>;
  /** The scheduled notifications that the system has yet to display. */
  listScheduledIds: () => Promise<string[]>;
  /** Removes the displayed and scheduled notifications with `ids`; by default, all. Does not reject. */
  cancelNotifications: (ids?: string[]) => Promise<void>;
  /**
   * Calls `listener` once for each press, including the last one that had no
   * listener, such as the press that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribeToPresses: (
    listener: (notificationId: string) => void,
  ) => () => void;
}
