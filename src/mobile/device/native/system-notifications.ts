import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import { colors } from '../../config/theme';
import type {
  NotificationPriority,
  SystemNotification,
  SystemNotifications,
} from '../system-notifications';
import { createPressSubscriber } from './notification-presses';

/** Android fixes a channel's importance at creation; a change needs a new channel ID. */
const CHANNEL_IMPORTANCES: Record<NotificationPriority, AndroidImportance> = {
  urgent: AndroidImportance.HIGH,
  high: AndroidImportance.HIGH,
  normal: AndroidImportance.DEFAULT,
};

/** On Android, notifee parses a title and a body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

async function isPermissionGranted(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Creates the Android channel for `priority`, and returns the notification in notifee's format. */
async function prepareNotification(
  t: TFunction,
  { id, title, body, priority }: SystemNotification,
): Promise<Notification> {
  await notifee.createChannel({
    id: priority,
    name: t(`notificationChannels.${priority}`),
    importance: CHANNEL_IMPORTANCES[priority],
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    android: {
      channelId: priority,
      smallIcon: 'ic_notification',
      color: colors.primary,
      onlyAlertOnce: true,
      showTimestamp: true,
      // Without this action, a press does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: {
      sound: 'default',
      foregroundPresentationOptions: { banner: true, list: true, sound: true },
    },
  };
}

export function createSystemNotifications(t: TFunction): SystemNotifications {
  return {
    isPermissionGranted,
    async requestPermission() {
      await Promise.allSettled([notifee.requestPermission()]);
    },
    async displayNotification(notification) {
      if (await isPermissionGranted()) {
        await notifee.displayNotification(
          await prepareNotification(t, notification),
        );
      }
    },
    async scheduleNotification(notification, displayAt) {
      // Without `alarmManager`, notifee uses Android's WorkManager, which
      // survives a restart and needs no exact-alarm permission.
      await notifee.createTriggerNotification(
        await prepareNotification(t, notification),
        { type: TriggerType.TIMESTAMP, timestamp: Date.parse(displayAt) },
      );
    },
    listScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancelNotifications(ids) {
      await Promise.allSettled([notifee.cancelAllNotifications(ids)]);
    },
    subscribeToPresses: createPressSubscriber(),
  };
}
