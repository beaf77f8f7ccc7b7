import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import { useSessionManager } from '../contexts/SessionManagerContext';
import { updateOverdueReminders } from '../services/notifications/overdue-reminders';
import { createCoalescingRunner } from '../services/sync/coalescing-runner';

/** Sync updates the reminders only after a pull. This also updates them without signal. */
export function useOverdueReminderUpdates(): void {
  const session = useSession();
  const sessionManager = useSessionManager();

  useEffect(() => {
    const runner = createCoalescingRunner(() =>
      updateOverdueReminders(session),
    );

    function requestUpdate(): void {
      void runner.requestRun();
    }

    async function stopUpdates(): Promise<void> {
      await runner.stop();
      // An update in progress can schedule a reminder after signing out has cancelled the others.
      if (sessionManager.store.getState().status === 'signedOut') {
        await session.device.systemNotifications.cancelNotifications();
      }
    }

    requestUpdate();
    const unsubscribe = session.subscribeToDataChanges(requestUpdate);
    const subscription = AppState.addEventListener('change', requestUpdate);
    return () => {
      unsubscribe();
      subscription.remove();
      void stopUpdates();
    };
  }, [session, sessionManager]);
}
