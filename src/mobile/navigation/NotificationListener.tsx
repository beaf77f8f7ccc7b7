import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import {
  useNotificationPermissionPrompt,
  useNotificationPresses,
} from '../hooks/notifications';
import { useOverdueReminderUpdates } from '../hooks/overdue-reminders';
import { useOpenNotification } from './useOpenNotification';

/** Mounts with the main navigator: the user has signed in, and a press has a screen to open. */
export function NotificationListener(): ReactNode {
  const { dismissAll } = useBottomSheetModal();
  const openNotification = useOpenNotification();

  useNotificationPermissionPrompt();
  useOverdueReminderUpdates();
  useNotificationPresses(notification => {
    // An open sheet would cover the destination.
    dismissAll();
    openNotification(notification);
  });
  return null;
}
