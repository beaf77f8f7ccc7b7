import type {
  SystemNotification,
  SystemNotifications,
} from '../../../src/mobile/device/system-notifications';

type PressListener = (notificationId: string) => void;

export class FakeSystemNotifications implements SystemNotifications {
  isGranted = true;
  permissionRequestCount = 0;
  /** Every notification displayed so far, in order, including repeats and cancelled ones. */
  displayLog: SystemNotification[] = [];
  visibleIds = new Set<string>();
  private listener: PressListener | null = null;
  private undeliveredPressIds: string[] = [];

  isPermissionGranted = async (): Promise<boolean> => this.isGranted;

  requestPermission = async (): Promise<void> => {
    this.permissionRequestCount += 1;
  };

  displayNotification = async (
    notification: SystemNotification,
  ): Promise<void> => {
    if (this.isGranted) {
      this.displayLog.push(notification);
      this.visibleIds.add(notification.id);
    }
  };

  cancelNotifications = async (ids = [...this.visibleIds]): Promise<void> => {
    ids.forEach(id => this.visibleIds.delete(id));
  };

  subscribeToPresses = (listener: PressListener): (() => void) => {
    this.listener = listener;
    this.undeliveredPressIds.splice(0).forEach(id => listener(id));
    return () => {
      this.listener = null;
    };
  };

  /** A press before the app is mounted simulates a cold start. */
  pressNotification(id: string): void {
    this.visibleIds.delete(id);
    if (this.listener) {
      this.listener(id);
    } else {
      this.undeliveredPressIds = [id];
    }
  }
}
