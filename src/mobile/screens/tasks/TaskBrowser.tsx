import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/filters/FilterBar';
import { SearchField } from '../../components/filters/SearchField';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { TaskConflictNotices } from '../../components/tasks/TaskConflictNotices';
import { useAccount } from '../../contexts/AccountContext';
import type { TaskFilter } from '../../database/task-filter';
import { useEvent, useHasPermission } from '../../hooks/account';
import { useUserName } from '../../hooks/local-queries';
import { useTaskCount } from '../../hooks/tasks';
import { joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { GroupedTaskList } from './GroupedTaskList';
import { isOpenFilter, TaskFilterChips } from './TaskFilterChips';
import { TaskListEmptyState } from './TaskListEmptyState';

export function TaskBrowser({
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
  const { data: taskCount } = useTaskCount(filter);
  const countKey =
    isOpenFilter(filter) && !filter.searchText
      ? 'tasks.openCount'
      : 'common.foundCount';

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
          taskCount === undefined
            ? t('common.loading')
            : t(countKey, { count: taskCount }),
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
        emptyState={
          <TaskListEmptyState filter={filter} onClear={() => setFilter({})} />
        }
      />
    </Screen>
  );
}
