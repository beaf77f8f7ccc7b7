import {
  getAnchorDay,
  listDueDates,
  MAINTENANCE_LEAD_TIME_DAYS,
  type MaintenanceSchedule,
} from '@standfast/domain';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { TitleRow } from '../../components/layout/TitleRow';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { Notice } from '../../components/Notice';
import { colors, radii, spacing } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { formatDate, formatDayAndMonth } from '../../locales/formatters';
import {
  scheduleFormSchema,
  type ScheduleFormControl,
} from './schedule-form-schema';

const DATE_COUNT = 3;

const recurrenceSchema = scheduleFormSchema.pick({
  intervalMonths: true,
  nextDue: true,
});

/** Renders nothing until the interval and the date are both valid. */
export function UpcomingDueDates({
  control,
  schedule,
}: {
  control: ScheduleFormControl;
  schedule: MaintenanceSchedule | null;
}): ReactNode {
  const { t } = useTranslation();
  const { today } = useTerritoryCalendar();
  const { data: fields } = recurrenceSchema.safeParse(useWatch({ control }));
  if (!fields) {
    return null;
  }

  const anchorDay = getAnchorDay(fields.nextDue, schedule);
  const dueDates = listDueDates({ ...fields, anchorDay }, today, DATE_COUNT);
  return (
    <Card>
      <TitleRow variant="label" title={t('schedules.upcoming.title')} />
      <WrappingRow role="list">
        {dueDates.map(date => (
          <View
            key={date}
            accessible
            role="listitem"
            aria-label={formatDate(date)}
            style={styles.tile}
          >
            <AppText variant="row" color={colors.primaryDark}>
              {formatDayAndMonth(date)}
            </AppText>
            <AppText variant="caption">{dayjs(date).format('YYYY')}</AppText>
          </View>
        ))}
      </WrappingRow>
      {fields.nextDue < today && (
        <Notice
          tone="yellow"
          icon="clock-alert-outline"
          title={t('schedules.upcoming.pastTitle')}
          message={t('schedules.upcoming.pastMessage')}
        />
      )}
      <AppText variant="caption">
        {t('schedules.upcoming.message', {
          dayCount: MAINTENANCE_LEAD_TIME_DAYS,
        })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.primarySurface,
  },
});
