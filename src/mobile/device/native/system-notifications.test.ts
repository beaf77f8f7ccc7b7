import { setImmediate } from 'node:timers/promises';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createI18n } from '../../locales/i18n';
import type {
  SystemNotification,
  SystemNotifications,
} from '../system-notifications';
import { createSystemNotifications } from './system-notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOTIFICATION: SystemNotification = {
  id: 'notification-1',
  title: 'Karama Health Clinic rated unsafe',
  body: 'Urgent task T-0001 is ready to allocate.',
  priority: 'urgent',
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: NOTIFICATION },
};

const library = jest.mocked(notifee);
let notifications: SystemNotifications;

function setAuthorizationStatus(
  authorizationStatus: AuthorizationStatus,
): void {
  library.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

async function listDeliveredPressIds(): Promise<string[]> {
  const pressedIds: string[] = [];
  const unsubscribe = notifications.subscribeToPresses(id =>
    pressedIds.push(id),
  );
  await setImmediate();
  unsubscribe();
  return pressedIds;
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  setAuthorizationStatus(AuthorizationStatus.AUTHORIZED);
  library.getInitialNotification.mockResolvedValue(null);
  notifications = createSystemNotifications(createI18n().t);
});

describe('permission', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('reports the status %s as %s', async (statusName, expected) => {
    setAuthorizationStatus(AuthorizationStatus[statusName]);

    expect(await notifications.isPermissionGranted()).toBe(expected);
  });

  it('resolves when the request fails', async () => {
    library.requestPermission.mockRejectedValue(new Error('No activity'));

    await notifications.requestPermission();

    expect(library.requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('displayNotification', () => {
  it.each([
    ['urgent', 'Unsafe critical assets', AndroidImportance.HIGH],
    ['high', 'New and changed work', AndroidImportance.HIGH],
    ['normal', 'Completed and overdue work', AndroidImportance.DEFAULT],
  ])(
    'posts priority %s to the channel "%s"',
    async (priority, name, importance) => {
      await notifications.displayNotification({ ...NOTIFICATION, priority });

      expect(library.createChannel.mock.lastCall).toMatchObject([
        { id: priority, name, importance },
      ]);
      expect(library.displayNotification.mock.lastCall).toMatchObject([
        { android: { channelId: priority } },
      ]);
    },
  );

  it('displays a foreground banner that opens the app', async () => {
    await notifications.displayNotification(NOTIFICATION);

    expect(library.displayNotification.mock.lastCall[0]).toMatchObject({
      id: NOTIFICATION.id,
      title: NOTIFICATION.title,
      android: { pressAction: { id: 'default' } },
      ios: { foregroundPresentationOptions: { banner: true } },
    });
  });

  it.each([
    ['android', 'Gap &lt;b 5 mm &amp; leaking'],
    ['ios', 'Gap <b 5 mm & leaking'],
  ])(
    'on %s, passes HTML characters as "%s"',
    async (platform, expectedBody) => {
      jest.replaceProperty(Platform, 'OS', platform);

      await notifications.displayNotification({
        ...NOTIFICATION,
        body: 'Gap <b 5 mm & leaking',
      });

      expect(library.displayNotification.mock.lastCall[0].body).toBe(
        expectedBody,
      );
    },
  );

  it('does nothing when permission is denied', async () => {
    setAuthorizationStatus(AuthorizationStatus.DENIED);

    await notifications.displayNotification(NOTIFICATION);

    expect(library.displayNotification).not.toHaveBeenCalled();
  });

  it('rejects when the system fails', async () => {
    library.displayNotification.mockRejectedValue(new Error('Invalid icon'));

    await expect(
      notifications.displayNotification(NOTIFICATION),
    ).rejects.toThrow('Invalid icon');
  });
});

describe('scheduleNotification', () => {
  const displayAt = '2099-08-19T22:30:00.000Z';

  it('creates a timestamp trigger that does not use AlarmManager', async () => {
    await notifications.scheduleNotification(NOTIFICATION, displayAt);

    expect(library.createTriggerNotification.mock.lastCall[1]).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.UTC(2099, 7, 19, 22, 30),
    });
  });

  it('schedules the same content that displayNotification shows', async () => {
    await notifications.displayNotification(NOTIFICATION);

    await notifications.scheduleNotification(NOTIFICATION, displayAt);

    expect(library.createTriggerNotification.mock.lastCall[0]).toEqual(
      library.displayNotification.mock.lastCall[0],
    );
  });

  it('creates the channel, without which Android displays nothing', async () => {
    await notifications.scheduleNotification(NOTIFICATION, displayAt);

    expect(library.createChannel.mock.lastCall).toMatchObject([
      { id: 'urgent' },
    ]);
  });

  it('rejects when the system fails', async () => {
    library.createTriggerNotification.mockRejectedValue(
      new Error('No storage'),
    );

    await expect(
      notifications.scheduleNotification(NOTIFICATION, displayAt),
    ).rejects.toThrow('No storage');
  });
});

describe('listScheduledIds', () => {
  it('returns the ids of the pending triggers', async () => {
    library.getTriggerNotificationIds.mockResolvedValue([NOTIFICATION.id]);

    expect(await notifications.listScheduledIds()).toEqual([NOTIFICATION.id]);
  });
});

describe('cancelNotifications', () => {
  it.each([{ ids: ['notification-1'] }, { ids: undefined }])(
    'passes ids $ids to the system',
    async ({ ids }) => {
      await notifications.cancelNotifications(ids);

      expect(library.cancelAllNotifications).toHaveBeenCalledWith(ids);
    },
  );

  it('resolves when the system fails', async () => {
    library.cancelAllNotifications.mockRejectedValue(new Error('No service'));

    await expect(notifications.cancelNotifications()).resolves.toBeUndefined();
  });
});

describe('subscribeToPresses', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async methodName => {
      const listener = jest.fn();
      notifications.subscribeToPresses(listener);

      await library[methodName].mock.lastCall[0](PRESS_EVENT);

      expect(listener.mock.calls).toEqual([[NOTIFICATION.id]]);
    },
  );

  it('ignores a dismissal', async () => {
    library.onForegroundEvent.mock.lastCall[0]({
      ...PRESS_EVENT,
      type: EventType.DISMISSED,
    });

    expect(await listDeliveredPressIds()).toEqual([]);
  });

  it('reports an earlier press to the first subscriber only', async () => {
    await library.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await listDeliveredPressIds()).toEqual([NOTIFICATION.id]);
    expect(await listDeliveredPressIds()).toEqual([]);
  });

  it('reports the press that launched the app', async () => {
    library.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    expect(await listDeliveredPressIds()).toEqual([NOTIFICATION.id]);
  });

  it('reports once a launching press that is also an event', async () => {
    library.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    await library.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await listDeliveredPressIds()).toEqual([NOTIFICATION.id]);
  });

  it('reports an event when reading the initial notification fails', async () => {
    library.getInitialNotification.mockRejectedValue(new Error('No activity'));
    await library.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(await listDeliveredPressIds()).toEqual([NOTIFICATION.id]);
  });
});
