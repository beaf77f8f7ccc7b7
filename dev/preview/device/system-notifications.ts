import type { SystemNotifications } from '../../../src/mobile/device/system-notifications';
import type { DeviceSettingsStore } from './device-settings';
import type { SystemActivityStore } from './system-activity';

const BANNER_DURATION_MS = 6_000;

export function createSystemNotifications(
  settings: DeviceSettingsStore,
  activity: SystemActivityStore,
): SystemNotifications {
  function removeBanners(ids?: string[]): void {
    activity.setState(({ banners }) => ({
      banners: ids ? banners.filter(({ id }) => !ids.includes(id)) : [],
    }));
  }

  return {
    isPermissionGranted: () =>
      Promise.resolve(settings.getState().isNotificationGranted),
    // The panel's switch stands for a decision already made, so there is no prompt.
    requestPermission: () => Promise.resolve(),
    displayNotification(notification) {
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
      return Promise.resolve();
    },
    cancelNotifications(ids) {
      removeBanners(ids);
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
