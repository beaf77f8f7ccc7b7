import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Pill, type PillProps } from '../../components/Pill';
import { CATEGORY_ICONS } from '../../config/icons';
import type { ListedSchedule } from '../../database/schedules';
import { useHasPermission } from '../../hooks/account';
import { useRecord } from '../../hooks/local-queries';
import { formatDate, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the form for an admin, and is read-only for other users. */
export function ScheduleRow({
  schedule,
  isAssetShown = false,
}: {
  schedule: ListedSchedule;
  isAssetShown?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageSchedules = useHasPermission('manageSchedules');
  const { data: contractor } = useRecord('contractors', schedule.contractorId);
  const { id: scheduleId, assetId, asset, active } = schedule;
  const details = joinDetails(
    t('schedules.repeat', { count: schedule.intervalMonths }),
    contractor === null ? t('tasks.noContractor') : contractor?.name,
  );

  function getStatusPill(): PillProps {
    if (asset.archived) {
      return {
        label: t('schedules.archived.title'),
        tone: 'grey',
        icon: 'archive-outline',
      };
    }
    return active
      ? {
          label: t('schedules.nextDueOn', {
            date: formatDate(schedule.nextDue),
          }),
          tone: 'blue',
          icon: 'calendar-outline',
        }
      : { label: t('schedules.filters.paused'), tone: 'grey', icon: 'pause' };
  }

  return (
    <ListRow
      title={schedule.title}
      subtitle={isAssetShown ? `${asset.name}\n${details}` : details}
      leading={
        <IconTile
          icon={
            isAssetShown
              ? CATEGORY_ICONS[asset.category]
              : 'calendar-sync-outline'
          }
          tone={active && !asset.archived ? 'blue' : 'grey'}
        />
      }
      onPress={
        canManageSchedules
          ? () => navigation.navigate('ScheduleForm', { assetId, scheduleId })
          : undefined
      }
    >
      <Pill {...getStatusPill()} />
      {contractor?.active === false && (
        <Pill
          label={t('schedules.contractorDisabled.title')}
          tone="yellow"
          icon="account-alert"
        />
      )}
    </ListRow>
  );
}
