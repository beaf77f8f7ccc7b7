import type { Timestamp } from '@standfast/domain';
import type {
  SystemNotification,
  SystemNotifications,
} from '../../../src/mobile/device/system-notifications';

interface ScheduledNotification extends SystemNotification {
  displayAt: Timestamp;
}

export class FakeSystemNotifications implements SystemNotifications {
  isGranted = true;
  /** Every notification displayed so far, in order, including repeats and cancelled ones. */
  displayLog: SystemNotification[] = [];
  visibleIds = new Set<string>();
  scheduledById = new Map<string, ScheduledNotification>();

  isPermissionGranted = async (): Promise<boolean> => this.isGranted;

  requestPermission = async (): Promise<void> => undefined;

  displayNotification = async (
    notification: SystemNotification,
  ): Promise<void> => {
    if (this.isGranted) {
      this.displayLog.push(notification);
      this.visibleIds.add(notification.id);
    }
  };

  scheduleNotification = async (
    notification: SystemNotification,
    displayAt: Timestamp,
  ): Promise<void> => {
    this.scheduledById.set(notification.id, { ...notification, displayAt });
  };

  listScheduledIds = async (): Promise<string[]> => [
    ...this.scheduledById.keys(),
  ];

  cancelNotifications = async (
    ids = [...this.visibleIds, ...this.scheduledById.keys()],
  ): Promise<void> => {
    for (const id of ids) {
      this.visibleIds.delete(id);
      this.scheduledById.delete(id);
    }
  };

  subscribeToPresses = (): (() => void) => () => undefined;

  /** Simulates the system's timer: displays the scheduled notifications that are due at `now`. */
  async displayDueNotifications(now: Date): Promise<void> {
    for (const { displayAt, ...notification } of this.scheduledById.values()) {
      if (displayAt <= now.toISOString()) {
        this.scheduledById.delete(notification.id);
        await this.displayNotification(notification);
      }
    }
  }
}
