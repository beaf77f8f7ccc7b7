import type {
  SystemNotification,
  SystemNotifications,
} from '../../../src/mobile/device/system-notifications';
import type { DeviceSettingsStore } from './device-settings';
import type { SystemActivityStore } from './system-activity';

const BANNER_DURATION_MS = 6_000;

export function createSystemNotifications(
  settings: DeviceSettingsStore,
  activity: SystemActivityStore,
): SystemNotifications {
  // Unlike a phone's scheduled notifications, these end when the page unloads.
  const timersById = new Map<string, number>();

  function removeBanners(ids?: string[]): void {
    activity.setState(({ banners }) => ({
      banners: ids ? banners.filter(({ id }) => !ids.includes(id)) : [],
    }));
  }

  function showBanner(notification: SystemNotification): void {
    if (settings.getState().isNotificationGranted) {
      removeBanners([notification.id]);
      activity.setState(({ banners }) => ({
        banners: [notification, ...banners],
      }));
      window.setTimeout(
        () => removeBanners([notification.id]),
        BANNER_DURATION_MS,
      );
    }
  }

  function clearTimers(ids = [...timersById.keys()]): void {
    for (const id of ids) {
      window.clearTimeout(timersById.get(id));
      timersById.delete(id);
    }
  }

  return {
    isPermissionGranted: () =>
      Promise.resolve(settings.getState().isNotificationGranted),
    // The panel's switch stands for a decision already made, so there is no prompt.
    requestPermission: () => Promise.resolve(),
    displayNotification(notification) {
      showBanner(notification);
      return Promise.resolve();
    },
    scheduleNotification(notification, displayAt) {
      clearTimers([notification.id]);
      const timer = window.setTimeout(
        () => {
          timersById.delete(notification.id);
          showBanner(notification);
        },
        Date.parse(displayAt) - Date.now(),
      );
      timersById.set(notification.id, timer);
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...timersById.keys()]),
    cancelNotifications(ids) {
      removeBanners(ids);
      clearTimers(ids);
      return Promise.resolve();
    },
    subscribeToPresses(listener) {
      function deliverPress(): void {
        const { pressedNotificationId } = activity.getState();
        if (pressedNotificationId !== null) {
          activity.setState({ pressedNotificationId: null });
          removeBanners([pressedNotificationId]);
          listener(pressedNotificationId);
        }
      }

      deliverPress();
      return activity.subscribe(deliverPress);
    },
  };
}
