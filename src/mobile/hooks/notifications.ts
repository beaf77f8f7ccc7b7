import type { UserNotification } from '@standfast/domain';
import {
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../contexts/SessionContext';
import {
  findUnopenedNotification,
  listInboxEntries,
  listUnreadIds,
  type InboxEntry,
} from '../database/notifications';
import { markNotificationsRead } from '../services/notifications/read-marks';
import { useAction } from './actions';
import { useLocalPages, useLocalQuery } from './local-queries';

export function useInboxPages(): UseInfiniteQueryResult<InboxEntry[]> {
  return useLocalPages(['inboxPages'], ({ database }, range) =>
    listInboxEntries(database, range),
  );
}

export function useUnreadIds(): UseQueryResult<string[]> {
  return useLocalQuery(['unreadIds'], ({ database }) =>
    listUnreadIds(database),
  );
}

export function useMarkRead(): UseMutationResult<void, Error, string[]> {
  return useAction(markNotificationsRead);
}

/** Checked again whenever the app returns to the foreground. */
export function useIsNotificationPermissionDenied(): boolean {
  const { systemNotifications } = useSession().device;
  const { data: isGranted } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => systemNotifications.isPermissionGranted(),
  });
  return isGranted === false;
}

export function useNotificationPermissionPrompt(): void {
  const { systemNotifications } = useSession().device;
  useEffect(() => {
    void systemNotifications.requestPermission();
  }, [systemNotifications]);
}

/**
 * Ignores a press on another user's notification, and one that was already
 * opened: Android repeats the launching press when it recreates the activity.
 */
export function useNotificationPresses(
  onPress: (notification: UserNotification) => void,
): void {
  const { systemNotifications } = useSession().device;
  const { mutate: processPress } = useAction(
    async ({ database }, notificationId: string) => {
      const notification = await findUnopenedNotification(
        database,
        notificationId,
      );
      if (notification) {
        onPress(notification);
      }
    },
  );
  useEffect(
    () => systemNotifications.subscribeToPresses(processPress),
    [systemNotifications, processPress],
  );
}
