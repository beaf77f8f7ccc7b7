import { z } from 'zod';
import {
  createRequiredTextSchema,
  idSchema,
  syncedRecordSchema,
} from './fields';

export const MAX_READ_NOTIFICATION_COUNT = 500;
const MAX_DEVICE_TOKEN_LENGTH = 256;

export const TASK_NOTIFICATION_KINDS = [
  'redRating',
  'allocate',
  'assign',
  'decline',
  'complete',
  'reopen',
  'recall',
  'cancel',
] as const;
export type TaskNotificationKind = (typeof TASK_NOTIFICATION_KINDS)[number];

const NOTIFICATION_KINDS = [
  ...TASK_NOTIFICATION_KINDS,
  'assignAssets',
  'overdue',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationSchema = syncedRecordSchema.extend({
  userId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  /** Null unless the notification is about exactly one task. */
  taskId: z.string().nullable(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type UserNotification = z.infer<typeof notificationSchema>;

export const readNotificationsInputSchema = z.object({
  ids: z.array(idSchema).min(1).max(MAX_READ_NOTIFICATION_COUNT),
});

export const readNotificationsResultSchema = z.object({
  notifications: z.array(notificationSchema),
});

export const deviceTokenSchema = z.object({
  /** Identifies one installation of the app. */
  token: createRequiredTextSchema(MAX_DEVICE_TOKEN_LENGTH),
  platform: z.enum(['android', 'ios']),
});
export type DeviceToken = z.infer<typeof deviceTokenSchema>;
