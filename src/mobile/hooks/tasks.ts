import type { Task } from '@standfast/domain';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import type { TaskReference } from '../database/queue-item';
import { listTaskConflicts } from '../database/task-conflicts';
import { listTaskDrafts, type TaskDraftSummary } from '../database/task-drafts';
import {
  restrictToOwnContractor,
  type TaskFilter,
} from '../database/task-filter';
import {
  countTasks,
  countTasksByGroup,
  findTask,
  getWorkloads,
  listTasks,
  type ListedTask,
  type TaskGroupCounts,
  type TaskQuery,
  type Workloads,
} from '../database/tasks';
import {
  downloadTaskActivity,
  getTaskActivity,
  isHistoryOmitted,
  type TaskActivity,
} from '../services/tasks/task-activity';
import { useTerritoryCalendar } from './account';
import { useLocalPages, useLocalQuery } from './local-queries';

function useTaskQuery(filter: TaskFilter): TaskQuery {
  const { user } = useAccount();
  const { today } = useTerritoryCalendar();
  return { filter: restrictToOwnContractor(filter, user), today };
}

export function useTask(taskId: string): UseQueryResult<Task | null> {
  return useLocalQuery(['task', taskId], ({ database }) =>
    findTask(database, taskId),
  );
}

export function useTaskPages(
  filter: TaskFilter,
  pageSize?: number,
): UseInfiniteQueryResult<ListedTask[]> {
  const query = useTaskQuery(filter);
  return useLocalPages(
    ['taskPages', query],
    ({ database }, range) => listTasks(database, query, range),
    pageSize,
  );
}

export function useTaskCount(filter: TaskFilter): UseQueryResult<number> {
  const query = useTaskQuery(filter);
  return useLocalQuery(
    ['taskCount', query],
    ({ database }) => countTasks(database, query),
    { placeholderData: keepPreviousData },
  );
}

export function useTaskGroupCounts(
  filter: TaskFilter,
): UseQueryResult<TaskGroupCounts> {
  const query = useTaskQuery(filter);
  return useLocalQuery(
    ['taskGroupCounts', query],
    ({ database }) => countTasksByGroup(database, query),
    { placeholderData: keepPreviousData },
  );
}

function useWorkloads(
  column: Parameters<typeof getWorkloads>[1],
): UseQueryResult<Workloads> {
  const { today } = useTerritoryCalendar();
  return useLocalQuery(['workloads', column, today], ({ database }) =>
    getWorkloads(database, column, today),
  );
}

export function useContractorWorkloads(): UseQueryResult<Workloads> {
  return useWorkloads('contractor_id');
}

export function useAssigneeWorkloads(): UseQueryResult<Workloads> {
  return useWorkloads('assignee_id');
}

export function useTaskActivity(task: Task): UseQueryResult<TaskActivity> {
  const { user } = useAccount();
  const isOmitted = isHistoryOmitted(task, user, useTerritoryCalendar());
  const readActivity = isOmitted ? downloadTaskActivity : getTaskActivity;
  return useLocalQuery(
    ['taskActivity', task, isOmitted],
    session => readActivity(session, task),
    { placeholderData: keepPreviousData },
  );
}

export function useTaskDrafts(): UseQueryResult<TaskDraftSummary[]> {
  return useLocalQuery(['taskDrafts'], ({ database }) =>
    listTaskDrafts(database),
  );
}

export function useTaskConflicts(): UseQueryResult<TaskReference[]> {
  return useLocalQuery(['taskConflicts'], ({ database }) =>
    listTaskConflicts(database),
  );
}
