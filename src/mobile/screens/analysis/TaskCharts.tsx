import {
  TASK_STATUSES,
  TASK_TRANSITIONS,
  type TaskAnalysis,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TASK_STATUS_TONES } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { TaskBarChart, type TaskBar } from './TaskBarChart';

interface TaskChartProps {
  analysis: TaskAnalysis;
  onPressBar: (filter: TaskFilter) => void;
}

export function TaskStatusChart({
  analysis,
  onPressBar,
}: TaskChartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TaskBarChart
      title={t('analysis.tasks.title')}
      emptyCaption={t('analysis.tasks.empty')}
      bars={TASK_STATUSES.map(status => ({
        label: t(`taskStatuses.${status}`),
        count: analysis.tasksByStatus[status],
        tone: TASK_STATUS_TONES[status],
        filter: { statuses: [status] },
      }))}
      onPressBar={onPressBar}
    />
  );
}

export function OverdueChart({
  analysis,
  onPressBar,
}: TaskChartProps): ReactNode {
  const { t } = useTranslation();
  const contractorBars = analysis.overdueByContractor.map(
    ({ contractorId, name, count }): TaskBar => ({
      label: name,
      count,
      tone: 'red',
      filter: { isOverdue: true, contractorIds: [contractorId] },
    }),
  );
  const unallocatedBar: TaskBar = {
    label: t('analysis.overdue.unallocated'),
    count: analysis.unallocatedOverdueCount,
    tone: 'grey',
    filter: {
      isOverdue: true,
      statuses: TASK_TRANSITIONS.allocate.fromStatuses,
    },
  };
  return (
    <TaskBarChart
      title={t('analysis.overdue.title')}
      emptyCaption={t('analysis.overdue.empty')}
      bars={[...contractorBars, unallocatedBar]}
      onPressBar={onPressBar}
    />
  );
}
