import {
  addDays,
  type CalendarDate,
  type MaintenanceSchedule,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/layout/ListCard';
import type { ListedSchedule } from '../../database/schedules';
import { useTerritoryCalendar } from '../../hooks/account';
import { OpenTaskRow } from './OpenTaskRow';
import { ScheduleRow } from './ScheduleRow';

const DUE_SOON_DAY_COUNT = 30;

function getGroupName(
  { active, nextDue }: MaintenanceSchedule,
  today: CalendarDate,
): 'dueSoon' | 'later' | 'paused' {
  if (!active) {
    return 'paused';
  }
  return nextDue <= addDays(today, DUE_SOON_DAY_COUNT) ? 'dueSoon' : 'later';
}

/** A schedule's card, under a heading when it is the first of its group. */
export function ScheduleListItem({
  schedule,
  previousSchedule,
}: {
  schedule: ListedSchedule;
  previousSchedule: ListedSchedule | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useTerritoryCalendar();
  const groupName = getGroupName(schedule, today);
  const isFirstInGroup =
    !previousSchedule || getGroupName(previousSchedule, today) !== groupName;
  return (
    <>
      {isFirstInGroup && (
        <AppText role="heading" variant="row">
          {t(`schedules.groups.${groupName}`, { dayCount: DUE_SOON_DAY_COUNT })}
        </AppText>
      )}
      <ListCard>
        <ScheduleRow schedule={schedule} showsAsset />
        {schedule.openTask && <OpenTaskRow task={schedule.openTask} />}
      </ListCard>
    </>
  );
}
