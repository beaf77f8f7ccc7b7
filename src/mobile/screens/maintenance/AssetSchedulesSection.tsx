import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { useHasPermission } from '../../hooks/account';
import { useSchedulePages } from '../../hooks/schedules';
import { useAppNavigation } from '../../navigation/routes';
import { ScheduleRow } from './ScheduleRow';

export function AssetSchedulesSection({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateSchedule =
    useHasPermission('manageSchedules') && !asset.archived;
  const schedulesQuery = useSchedulePages({ assetId: asset.id });
  return (
    <Section
      title={t('schedules.title')}
      action={
        canCreateSchedule
          ? {
              label: t('schedules.new'),
              onPress: () =>
                navigation.navigate('ScheduleForm', { assetId: asset.id }),
            }
          : undefined
      }
    >
      <QueryView query={schedulesQuery}>
        {schedules => (
          <ListCard>
            {schedules.map(schedule => (
              <ScheduleRow key={schedule.id} schedule={schedule} />
            ))}
            {schedules.length === 0 && (
              <ListRow
                title={t('schedules.noneForAsset')}
                leading={<IconTile icon="calendar-sync-outline" />}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
