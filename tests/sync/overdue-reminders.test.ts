import { randomUUID } from 'node:crypto';
import { getTerritoryDate, type CalendarDate } from '@standfast/domain';
import { describe, expect, vi } from 'vitest';
import { processDailyJobs } from '../../src/backend/jobs/daily-jobs';
import { listUnreadIds } from '../../src/mobile/database/notifications';
import { updateOverdueReminders } from '../../src/mobile/services/notifications/overdue-reminders';
import { it as taskIt } from '../support/fixtures/task-sync-fixtures';
import { TEST_TERRITORY } from '../support/phone/replica-records';
import { fillTaskNote, saveTaskNote } from '../support/phone/task-steps';
import type { TestPhone } from '../support/phone/test-phone';
import { insertTask, insertUser } from '../support/records/core-records';
import { getDarwinTime } from '../support/time';

const TASK_ID = randomUUID();
const REMINDER_BODY = 'T-0001 “Replace roof sheets” was due on 22 Aug 2025.';
const DIGEST_BODY = 'T-0001 “Replace roof sheets” is 1 day overdue.';

const it = taskIt
  /** At noon on 20 August, holds one task, which is due on 22 August. */
  .extend('leadPhone', async ({ server, database, lead, openPhone }) => {
    server.clock.setTime(getDarwinTime('2025-08-20', '12:00'));
    await insertTask(database, {
      id: TASK_ID,
      status: 'allocated',
      contractorId: lead.contractorId,
      dueDate: '2025-08-22',
    });
    return openPhone(lead);
  })
  /** Sets the clock, and lets the system of `leadPhone` display what has fallen due. */
  .extend('advanceClock', ({ server, leadPhone }) => {
    return (date: CalendarDate, time: string) => {
      server.clock.setTime(getDarwinTime(date, time));
      return leadPhone.device.systemNotifications.displayDueNotifications(
        server.clock.now(),
      );
    };
  })
  .extend('runJobs', ({ server, advanceClock }) => {
    return async (date: CalendarDate) => {
      await advanceClock(date, '06:00');
      await processDailyJobs(server.dependencies);
    };
  });

function listReminderDates({ device }: TestPhone): CalendarDate[] {
  return [...device.systemNotifications.scheduledById.values()]
    .map(({ displayAt }) =>
      getTerritoryDate(displayAt, TEST_TERRITORY.utcOffsetMinutes),
    )
    .sort();
}

function listDisplayedBodies({ device }: TestPhone): string[] {
  return device.systemNotifications.displayLog.map(({ body }) => body);
}

describe('overdue reminders', () => {
  it('cover the days of the next week on which a task is overdue', ({
    leadPhone,
  }) => {
    expect(listReminderDates(leadPhone)).toEqual([
      '2025-08-23',
      '2025-08-24',
      '2025-08-25',
      '2025-08-26',
    ]);
  });

  it.for([
    ['07:59', []],
    ['08:00', [REMINDER_BODY]],
  ] as const)(
    'at %s without signal, have displayed %j',
    async ([time, expectedBodies], { leadPhone, advanceClock }) => {
      leadPhone.disconnect();

      await advanceClock('2025-08-23', time);

      expect(listDisplayedBodies(leadPhone)).toEqual(expectedBodies);
    },
  );

  it('count the tasks that are overdue on their own day', async ({
    database,
    lead,
    leadPhone,
    advanceClock,
  }) => {
    await insertTask(database, {
      status: 'accepted',
      contractorId: lead.contractorId,
      dueDate: '2025-08-23',
    });
    await leadPhone.syncFully();

    await advanceClock('2025-08-24', '08:00');

    expect(leadPhone.device.systemNotifications.displayLog).toMatchObject([
      { title: 'Task overdue at Nightcliff Primary School' },
      { title: '2 tasks overdue' },
    ]);
  });

  it('count no more than 100 tasks', async ({
    database,
    lead,
    asset,
    leadPhone,
    advanceClock,
  }) => {
    for (let index = 0; index < 100; index++) {
      await insertTask(database, {
        assetId: asset.id,
        createdBy: lead.id,
        status: 'accepted',
        contractorId: lead.contractorId,
        dueDate: '2025-08-22',
      });
    }
    await leadPhone.syncFully();

    await advanceClock('2025-08-23', '08:00');

    expect(leadPhone.device.systemNotifications.displayLog).toMatchObject([
      { title: '100 or more tasks overdue' },
    ]);
  });

  it('follow a changed due date', async ({ database, leadPhone }) => {
    await database
      .updateTable('tasks')
      .set({ dueDate: '2025-08-25' })
      .execute();

    await leadPhone.syncFully();

    expect(listReminderDates(leadPhone)).toEqual(['2025-08-26']);
  });

  it('omit a task whose decline is in the queue', async ({ leadPhone }) => {
    leadPhone.disconnect();
    await saveTaskNote(leadPhone, TASK_ID, {
      purpose: 'decline',
      text: 'No crew available',
    });

    await updateOverdueReminders(leadPhone.session);

    expect(listReminderDates(leadPhone)).toEqual([]);
  });

  it('are not rescheduled by a sync that changes nothing', async ({
    leadPhone,
  }) => {
    const { systemNotifications } = leadPhone.device;
    const scheduleSpy = vi.spyOn(systemNotifications, 'scheduleNotification');

    await leadPhone.syncFully();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('are scheduled by the next sync after the system has failed', async ({
    leadPhone,
    advanceClock,
  }) => {
    vi.spyOn(
      leadPhone.device.systemNotifications,
      'scheduleNotification',
    ).mockRejectedValueOnce(new Error('injected fault'));
    await advanceClock('2025-08-21', '12:00');
    await leadPhone.syncFully();
    expect(leadPhone.session.syncEngine.store.getState().errorCode).toBeNull();

    await leadPhone.syncFully();

    expect(listReminderDates(leadPhone)).toContain('2025-08-27');
  });

  it('are cancelled by signing out', async ({ leadPhone }) => {
    await leadPhone.signOut();

    expect(listReminderDates(leadPhone)).toEqual([]);
  });

  it('return when a user who left unsent work signs in again', async ({
    leadPhone,
    lead,
  }) => {
    await fillTaskNote(leadPhone, TASK_ID, {
      purpose: 'comment',
      text: 'Gate is locked',
    });
    await leadPhone.signOut();

    await leadPhone.signIn(lead);

    expect(listReminderDates(leadPhone)).toHaveLength(4);
  });

  it.for([
    ['coordinator', 4],
    ['admin', 0],
    ['assessor', 0],
    ['contractorLead', 0],
  ] as const)(
    'for an unrelated %s who takes over the phone, number %i',
    async ([role, expectedCount], { database, leadPhone }) => {
      await leadPhone.signOut();

      await leadPhone.signIn(await insertUser(database, { role }));

      expect(listReminderDates(leadPhone)).toHaveLength(expectedCount);
    },
  );
});

describe("the server's digest", () => {
  it.beforeEach(({ runJobs }) => runJobs('2025-08-23'));

  it("replaces that day's reminder when it arrives first", async ({
    leadPhone,
    advanceClock,
  }) => {
    await leadPhone.syncFully();

    await advanceClock('2025-08-23', '23:59');

    expect(listDisplayedBodies(leadPhone)).toEqual([DIGEST_BODY]);
  });

  it("leaves the next day's reminder scheduled", async ({ leadPhone }) => {
    await leadPhone.syncFully();

    expect(listReminderDates(leadPhone)[0]).toBe('2025-08-24');
  });

  it('is not displayed when the reminder came first', async ({
    leadPhone,
    advanceClock,
  }) => {
    await advanceClock('2025-08-23', '09:00');

    await leadPhone.restartApp();

    expect(await listUnreadIds(leadPhone.session.database)).toHaveLength(1);
    expect(listDisplayedBodies(leadPhone)).toEqual([REMINDER_BODY]);
  });

  it('replaces a reminder that the system has delayed', async ({
    server,
    leadPhone,
    advanceClock,
  }) => {
    server.clock.setTime(getDarwinTime('2025-08-23', '08:30'));
    await leadPhone.syncFully();

    await advanceClock('2025-08-23', '09:00');

    expect(listDisplayedBodies(leadPhone)).toEqual([DIGEST_BODY]);
  });

  it('is not displayed on a later day', async ({
    leadPhone,
    advanceClock,
    runJobs,
  }) => {
    await advanceClock('2025-08-23', '08:00');
    await runJobs('2025-08-24');

    await leadPhone.syncFully();

    expect(listDisplayedBodies(leadPhone)).toEqual([
      REMINDER_BODY,
      'T-0001 “Replace roof sheets” is 2 days overdue.',
    ]);
  });
});
