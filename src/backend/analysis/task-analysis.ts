import {
  COMPLETED_TASK_STATUSES,
  CONTRACTED_TASK_STATUSES,
  TASK_STATUSES,
  type CalendarDate,
  type TaskAnalysis,
  type TaskStatus,
} from '@standfast/domain';
import type { Transaction } from '../database/transaction';
import {
  countContractorRejections,
  countEventTasks,
  getMedianCompletionDays,
  type TaskCounts,
} from '../models/task-analysis.model';

function sumTaskCounts(rows: TaskCounts[], statuses: TaskStatus[]): number {
  return rows
    .filter(row => statuses.includes(row.status))
    .reduce((sum, row) => sum + row.taskCount, 0);
}

function sumOverdueCounts(rows: TaskCounts[]): number {
  return rows.reduce((sum, row) => sum + row.overdueCount, 0);
}

export async function analyseTasks(
  snapshot: Transaction,
  eventId: string,
  today: CalendarDate,
): Promise<TaskAnalysis> {
  const medianDays = await getMedianCompletionDays(snapshot, eventId);
  const rows = await countEventTasks(snapshot, eventId, today);
  const contractors = await countContractorRejections(snapshot, eventId);

  function listContractorRows(contractorId: string | null): TaskCounts[] {
    return rows.filter(row => row.contractorId === contractorId);
  }

  return {
    tasksByStatus: Object.fromEntries(
      TASK_STATUSES.map(status => [status, sumTaskCounts(rows, [status])]),
    ) as Record<TaskStatus, number>,
    medianCompletionDays: medianDays.get(null) ?? null,
    overdueByContractor: contractors
      .map(({ contractorId, name }) => ({
        contractorId,
        name,
        count: sumOverdueCounts(listContractorRows(contractorId)),
      }))
      .filter(({ count }) => count > 0)
      .sort((first, second) => second.count - first.count),
    unallocatedOverdueCount: sumOverdueCounts(listContractorRows(null)),
    contractorPerformance: contractors
      .map(contractor => {
        const ownRows = listContractorRows(contractor.contractorId);
        return {
          ...contractor,
          taskCount: sumTaskCounts(ownRows, CONTRACTED_TASK_STATUSES),
          completedCount: sumTaskCounts(ownRows, COMPLETED_TASK_STATUSES),
          medianCompletionDays: medianDays.get(contractor.contractorId) ?? null,
        };
      })
      .filter(
        ({ taskCount, declineCount, reopenCount }) =>
          taskCount + declineCount + reopenCount > 0,
      ),
  };
}
