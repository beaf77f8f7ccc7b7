import { TASK_TRANSITIONS, type Task } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { EventFilterChip } from '../../components/events/EventFilterChip';
import { FilterBar } from '../../components/filters/FilterBar';
import { SearchField } from '../../components/filters/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { Selection } from '../../components/selection/SelectionIndicator';
import { SyncNotice } from '../../components/sync/SyncNotice';
import type { TaskFilter } from '../../database/task-filter';
import { BulkAllocationFooter } from './BulkAllocationFooter';
import { GroupedTaskList } from './GroupedTaskList';
import { PriorityFilterChip } from './TaskFilterChips';

export function BulkAllocationScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<TaskFilter>({
    statuses: TASK_TRANSITIONS.allocate.fromStatuses,
  });
  const [selectedTasks, setSelectedTasks] = useState<Task[]>([]);

  function updateFilter(changes: TaskFilter): void {
    setFilter({ ...filter, ...changes });
  }

  function getSelection(task: Task): Selection {
    const otherTasks = selectedTasks.filter(({ id }) => id !== task.id);
    const isSelected = otherTasks.length < selectedTasks.length;
    return {
      isSelected,
      onToggle: () =>
        setSelectedTasks(isSelected ? otherTasks : [...otherTasks, task]),
    };
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('tasks.bulk.title')}
        subtitle={t('tasks.bulk.instruction')}
      >
        <SearchField
          label={t('tasks.search')}
          value={filter.searchText ?? ''}
          onChange={searchText => updateFilter({ searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        <PriorityFilterChip filter={filter} onChange={updateFilter} />
        <EventFilterChip
          eventId={filter.eventId}
          onChange={eventId => updateFilter({ eventId })}
        />
      </FilterBar>
      <GroupedTaskList
        filter={filter}
        getSelection={getSelection}
        notices={<SyncNotice concern="onlineWrite" />}
        emptyState={
          <EmptyState
            icon="send-check-outline"
            title={t('tasks.bulk.empty.title')}
            message={t('tasks.bulk.empty.message')}
          />
        }
      />
      <BulkAllocationFooter
        tasks={selectedTasks}
        onAllocated={() => setSelectedTasks([])}
      />
    </Screen>
  );
}
