import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import {
  useNotificationPermissionPrompt,
  useNotificationPresses,
} from '../../hooks/notifications';
import { useOpenNotification } from './useOpenNotification';

/** Mounts with the main navigator: the user has signed in, and a press has a screen to open. */
export function NotificationListener(): ReactNode {
  const { dismissAll } = useBottomSheetModal();
  const openNotification = useOpenNotification();

  useNotificationPermissionPrompt();
  useNotificationPresses(notification => {
    // An open sheet would cover the destination.
    dismissAll();
    openNotification(notification);
  });
  return null;
}
