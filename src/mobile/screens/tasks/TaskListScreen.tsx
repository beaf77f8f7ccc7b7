import { OPEN_TASK_STATUSES } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { hasCriteria } from '../../components/has-criteria';
import { IconButton } from '../../components/IconButton';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { NothingAssigned } from '../../components/tasks/NothingAssigned';
import { TaskConflictNotices } from '../../components/tasks/TaskConflictNotices';
import { useAccount } from '../../contexts/AccountContext';
import type { TaskFilter } from '../../database/task-filter';
import { useEvent, useHasPermission } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import { useTaskCount } from '../../hooks/tasks';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { GroupedTaskList } from './GroupedTaskList';
import {
  isOpenFilter,
  StatusFilterChip,
  TaskFilterChips,
} from './TaskFilterChips';

function NoTasks({
  filter,
  onClear,
}: {
  filter: TaskFilter;
  onClear: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageTasks = useHasPermission('manageTasks');

  if (
    hasCriteria({
      ...filter,
      assigneeId: undefined,
      statuses: isOpenFilter(filter) ? [] : filter.statuses,
    })
  ) {
    return (
      <EmptyState
        icon="magnify"
        title={t('tasks.noMatches')}
        message={t('assets.noMatches.message')}
        action={{ label: t('common.clearFilters'), onPress: onClear }}
      />
    );
  }
  if (!canManageTasks) {
    return <NothingAssigned />;
  }
  return (
    <EmptyState
      icon="clipboard-check-outline"
      title={t('tasks.noneOpen.title')}
      message={t('tasks.noneOpen.message')}
      action={{
        label: t('tasks.createOne'),
        onPress: () =>
          navigation.navigate('AssetPicker', { nextScreen: 'TaskForm' }),
      }}
    />
  );
}

function TaskBrowser({
  exit,
  initialFilter,
}: {
  exit: 'back' | 'none';
  initialFilter: TaskFilter;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { contractor } = useAccount();
  const canManageTasks = useHasPermission('manageTasks');
  const [filter, setFilter] = useState(initialFilter);
  const event = useEvent(filter.eventId);
  const assigneeName = useUserName(filter.assigneeId ?? null);
  const { data: taskCount = 0 } = useTaskCount(filter);

  function updateFilter(changes: TaskFilter): void {
    setFilter({ ...filter, ...changes });
  }

  return (
    <Screen>
      <ScreenHeader
        exit={exit}
        title={t('tabs.Tasks')}
        subtitle={joinDetails(
          assigneeName || contractor?.name,
          event?.name,
          t(isOpenFilter(filter) ? 'tasks.openCount' : 'tasks.foundCount', {
            taskCount,
          }),
        )}
        trailing={
          canManageTasks && (
            <>
              <IconButton
                icon="playlist-check"
                label={t('tasks.bulk.title')}
                onPress={() => navigation.navigate('BulkAllocation')}
              />
              <IconButton
                icon="plus"
                label={t('tasks.new')}
                onPress={() =>
                  navigation.navigate('AssetPicker', { nextScreen: 'TaskForm' })
                }
              />
            </>
          )
        }
      >
        <SearchField
          label={t('tasks.search')}
          value={filter.searchText ?? ''}
          onChange={searchText => updateFilter({ searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        <StatusFilterChip filter={filter} onChange={updateFilter} />
        <TaskFilterChips filter={filter} onChange={updateFilter} />
      </FilterBar>
      <GroupedTaskList
        filter={filter}
        notices={
          <>
            <TaskConflictNotices />
            <SyncNotice concern="lastSync" />
          </>
        }
        emptyState={<NoTasks filter={filter} onClear={() => setFilter({})} />}
      />
    </Screen>
  );
}

export function TasksTabScreen(): ReactNode {
  return (
    <TaskBrowser exit="none" initialFilter={{ statuses: OPEN_TASK_STATUSES }} />
  );
}

/** The list behind a count. It leaves the filters of the Tasks tab as they are. */
export function TaskListScreen({ route }: ScreenProps<'TaskList'>): ReactNode {
  return <TaskBrowser exit="back" initialFilter={route.params.filter} />;
}
