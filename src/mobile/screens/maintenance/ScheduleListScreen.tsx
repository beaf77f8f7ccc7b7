import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { SearchField } from '../../components/filters/SearchField';
import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/layout/ListCard';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { RadioChips } from '../../components/selection/RadioChips';
import { SyncNotice } from '../../components/sync/SyncNotice';
import type { ScheduleFilter } from '../../database/schedules';
import { useScheduleCount, useSchedulePages } from '../../hooks/schedules';
import type { ScreenProps } from '../../navigation/routes';
import { OpenTaskRow } from './OpenTaskRow';
import { ScheduleRow } from './ScheduleRow';

const STATUS_FILTERS = [
  { name: 'all', active: undefined },
  { name: 'active', active: true },
  { name: 'paused', active: false },
] as const;

export function ScheduleListScreen({
  navigation,
}: ScreenProps<'ScheduleList'>): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ScheduleFilter>({});
  const schedulesQuery = useSchedulePages(filter);
  const { data: scheduleCount } = useScheduleCount(filter);
  const isFiltered = Boolean(filter.searchText) || filter.active !== undefined;

  function openAssetPicker(): void {
    navigation.navigate('AssetPicker', { nextScreen: 'ScheduleForm' });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('schedules.title')}
        subtitle={
          scheduleCount === undefined
            ? t('common.loading')
            : t(isFiltered ? 'common.foundCount' : 'schedules.count', {
                count: scheduleCount,
              })
        }
        trailing={
          <IconButton
            icon="plus"
            label={t('schedules.new')}
            onPress={openAssetPicker}
          />
        }
      >
        <SearchField
          label={t('schedules.search')}
          value={filter.searchText ?? ''}
          onChange={searchText => setFilter({ ...filter, searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        <RadioChips
          label={t('schedules.filters.label')}
          options={STATUS_FILTERS.map(({ name, active }) => ({
            value: active,
            label: t(`schedules.filters.${name}`),
          }))}
          selectedValue={filter.active}
          onSelect={active => setFilter({ ...filter, active })}
        />
      </FilterBar>
      <PagedList
        filter={filter}
        query={schedulesQuery}
        hasSeparateCards
        renderRow={(schedule, previousSchedule) => (
          <>
            {schedule.group !== previousSchedule?.group && (
              <AppText role="heading" variant="row">
                {t(`schedules.groups.${schedule.group}`)}
              </AppText>
            )}
            <ListCard>
              <ScheduleRow schedule={schedule} isAssetShown />
              {schedule.openTask && <OpenTaskRow task={schedule.openTask} />}
            </ListCard>
          </>
        )}
        notices={<SyncNotice concern="lastSync" />}
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="magnify"
              title={t('schedules.noMatches.title')}
              message={t('schedules.noMatches.message')}
              action={{
                label: t('common.clearFilters'),
                onPress: () => setFilter({}),
              }}
            />
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              title={t('schedules.empty.title')}
              message={t('schedules.empty.message')}
              action={{
                label: t('schedules.empty.action'),
                onPress: openAssetPicker,
              }}
            />
          )
        }
      />
    </Screen>
  );
}
