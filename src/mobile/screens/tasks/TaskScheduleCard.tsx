import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useRecord } from '../../hooks/local-queries';
import { joinDetails } from '../../locales/formatters';

/** Marks a task as maintenance. A contractor user's replica has no schedule to describe. */
export function TaskScheduleCard({
  scheduleId,
}: {
  scheduleId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data: schedule } = useRecord('maintenanceSchedules', scheduleId);
  return (
    <ListCard>
      <ListRow
        title={t('schedules.task.title')}
        subtitle={
          schedule
            ? joinDetails(
                t('schedules.repeat', { count: schedule.intervalMonths }),
                !schedule.active && t('schedules.task.paused'),
              )
            : t('schedules.task.message')
        }
        leading={<IconTile icon="calendar-sync-outline" tone="blue" />}
      />
    </ListCard>
  );
}
