import notifee, { EventType, type Event } from '@notifee/react-native';
import type { SystemNotifications } from '../system-notifications';

/** Must run when the bundle loads: Android delivers a background press before `App` mounts. */
export function createPressSubscriber(): SystemNotifications['subscribeToPresses'] {
  const listeners = new Set<(notificationId: string) => void>();
  let lastPress: { notificationId: string; isDelivered: boolean } | null = null;

  function deliverLastPress(): void {
    if (lastPress && !lastPress.isDelivered && listeners.size > 0) {
      const { notificationId } = lastPress;
      lastPress.isDelivered = true;
      listeners.forEach(listener => listener(notificationId));
    }
  }

  function recordPress(notificationId: string | undefined): void {
    // The press that launches the app can arrive both as an event and as the initial notification.
    if (notificationId && notificationId !== lastPress?.notificationId) {
      lastPress = { notificationId, isDelivered: false };
      deliverLastPress();
    }
  }

  function processEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      recordPress(detail.notification?.id);
    }
  }

  notifee.onForegroundEvent(processEvent);
  notifee.onBackgroundEvent(event => {
    processEvent(event);
    return Promise.resolve();
  });

  return listener => {
    listeners.add(listener);
    deliverLastPress();
    // Read here, not at load: a headless task may have started the runtime before the activity.
    notifee
      .getInitialNotification()
      .then(initial => recordPress(initial?.notification.id))
      .catch(() => undefined);
    return () => listeners.delete(listener);
  };
}
