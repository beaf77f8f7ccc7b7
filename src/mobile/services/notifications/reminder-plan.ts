import {
  addDays,
  getStartOfDate,
  isTaskOverdue,
  OVERDUE_RECIPIENT_ROLES,
  type CalendarDate,
} from '@standfast/domain';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import { hasOverdueDigestSince } from '../../database/notifications';
import type { OverdueReminder } from '../../database/overdue-reminders';
import { findRecord } from '../../database/replica';
import { restrictToOwnContractor } from '../../database/task-filter';
import { listTasks, type ListedTask } from '../../database/tasks';
import { formatDate, type TerritoryCalendar } from '../../locales/formatters';
import { createI18n } from '../../locales/i18n';
import type { SessionResources } from '../session/session-resources';

/** Two hours after the server's digest, which a phone with signal then shows instead. */
const REMINDER_HOUR = 8;
const PLANNED_DAY_COUNT = 7;

/** Bounds the rows that every sync reads. */
const MAX_TASK_COUNT = 100;

export function getReminderId(date: CalendarDate): string {
  return `overdue-reminder-${date}`;
}

/** The tasks that the user's digest on `date` would cover, earliest due date first. */
async function listOverdueTasks(
  { database, userId }: SessionResources,
  date: CalendarDate,
): Promise<ListedTask[]> {
  const user = await findRecord(database, 'users', userId);
  if (!user || !OVERDUE_RECIPIENT_ROLES.includes(user.role)) {
    return [];
  }
  const filter = restrictToOwnContractor({ isOverdue: true }, user);
  return listTasks(
    database,
    { filter, today: date },
    { offset: 0, limit: MAX_TASK_COUNT },
  );
}

function describeOverdueTasks(
  t: TFunction,
  oldestTask: ListedTask,
  taskCount: number,
): Pick<OverdueReminder, 'title' | 'body' | 'taskId'> {
  const { id, code, title, assetName, dueDate } = oldestTask;
  const values = {
    count: taskCount,
    code,
    title,
    assetName,
    date: formatDate(dueDate),
  };
  return {
    title:
      taskCount < MAX_TASK_COUNT
        ? t('overdueReminder.title', values)
        : t('overdueReminder.titleAtLimit', values),
    body: t('overdueReminder.body', values),
    taskId: taskCount === 1 ? id : null,
  };
}

/**
 * One reminder for each day from today on which a task will be overdue if nothing
 * changes. Today has none once its digest has arrived.
 */
export async function planReminders(
  session: SessionResources,
  { today, utcOffsetMinutes }: TerritoryCalendar,
): Promise<OverdueReminder[]> {
  const { t } = createI18n();
  const hasDigest = await hasOverdueDigestSince(
    session.database,
    getStartOfDate(today, utcOffsetMinutes),
  );
  const firstDate = hasDigest ? addDays(today, 1) : today;
  const lastDate = addDays(today, PLANNED_DAY_COUNT - 1);
  const tasks = await listOverdueTasks(session, lastDate);

  const reminders: OverdueReminder[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    const overdueTasks = tasks.filter(task => isTaskOverdue(task, date));
    const [oldestTask] = overdueTasks;
    if (oldestTask) {
      reminders.push({
        ...describeOverdueTasks(t, oldestTask, overdueTasks.length),
        id: getReminderId(date),
        changeSequence: 0,
        userId: session.userId,
        kind: 'overdue',
        createdAt: dayjs(getStartOfDate(date, utcOffsetMinutes))
          .add(REMINDER_HOUR, 'hour')
          .toISOString(),
        readAt: null,
      });
    }
  }
  return reminders;
}
