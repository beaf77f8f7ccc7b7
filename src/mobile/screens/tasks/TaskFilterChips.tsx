import {
  isContractorRole,
  OPEN_TASK_STATUSES,
  type TaskStatus,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EventFilterChip } from '../../components/events/EventFilterChip';
import { FilterChip } from '../../components/filters/FilterChip';
import { Chip } from '../../components/selection/Chip';
import {
  listPriorityOptions,
  listTaskStatusOptions,
} from '../../components/selection/option-lists';
import { useAccount } from '../../contexts/AccountContext';
import type { TaskFilter } from '../../database/task-filter';
import { useHasPermission } from '../../hooks/account';
import { useContractors } from '../../hooks/people';

interface TaskFilterChipsProps {
  filter: TaskFilter;
  onChange: (changes: TaskFilter) => void;
}

export function isOpenFilter({ statuses }: TaskFilter): boolean {
  return statuses?.join() === OPEN_TASK_STATUSES.join();
}

/** "Open" stands for all the open statuses, and excludes a choice of single ones. */
function StatusFilterChip({
  filter,
  onChange,
}: TaskFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const isOpenSelected = isOpenFilter(filter);
  return (
    <FilterChip<TaskStatus | 'open'>
      title={t('tasks.status')}
      options={[
        {
          value: 'open' as const,
          label: t('tasks.open'),
          description: t('tasks.openHint'),
        },
        ...listTaskStatusOptions(t),
      ]}
      values={isOpenSelected ? ['open'] : filter.statuses}
      onChange={values =>
        onChange({
          statuses:
            values.includes('open') && !isOpenSelected
              ? OPEN_TASK_STATUSES
              : values.filter(value => value !== 'open'),
        })
      }
    />
  );
}

export function PriorityFilterChip({
  filter,
  onChange,
}: TaskFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('tasks.priority')}
      options={listPriorityOptions(t)}
      values={filter.priorities}
      onChange={priorities => onChange({ priorities })}
    />
  );
}

export function TaskFilterChips({
  filter,
  onChange,
}: TaskFilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isContractorUser = isContractorRole(user.role);
  const canDispatchTasks = useHasPermission('dispatchTasks');
  const { data: contractors = [] } = useContractors();
  const isOwnSelected = filter.assigneeId === user.id;
  return (
    <>
      <StatusFilterChip filter={filter} onChange={onChange} />
      {isContractorUser && (
        <Chip
          role="checkbox"
          label={t('tasks.assignedToMe')}
          isSelected={isOwnSelected}
          onPress={() =>
            onChange({
              assigneeId: isOwnSelected ? undefined : user.id,
              isUnassigned: false,
            })
          }
        />
      )}
      <Chip
        role="checkbox"
        label={t('tasks.overdue')}
        isSelected={filter.isOverdue ?? false}
        onPress={() => onChange({ isOverdue: !filter.isOverdue })}
      />
      {canDispatchTasks && (
        <Chip
          role="checkbox"
          label={t('tasks.unassigned')}
          isSelected={filter.isUnassigned ?? false}
          onPress={() =>
            onChange({
              isUnassigned: !filter.isUnassigned,
              assigneeId: undefined,
            })
          }
        />
      )}
      {!isContractorUser && contractors.length > 0 && (
        <FilterChip
          title={t('contractors.contractor')}
          options={contractors.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
          values={filter.contractorIds}
          onChange={contractorIds => onChange({ contractorIds })}
        />
      )}
      <EventFilterChip
        eventId={filter.eventId}
        onChange={eventId =>
          onChange({
            eventId,
            isEventRequired: eventId !== undefined && filter.isEventRequired,
          })
        }
      />
      {filter.eventId !== undefined && (
        <Chip
          role="checkbox"
          label={t('tasks.thisEventOnly')}
          isSelected={filter.isEventRequired ?? false}
          onPress={() => onChange({ isEventRequired: !filter.isEventRequired })}
        />
      )}
      <PriorityFilterChip filter={filter} onChange={onChange} />
    </>
  );
}
