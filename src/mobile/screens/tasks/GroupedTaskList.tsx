import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { PagedList } from '../../components/layout/PagedList';
import type { Selection } from '../../components/selection/SelectionIndicator';
import { TaskCard } from '../../components/tasks/TaskCard';
import { colors } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import type { ListedTask } from '../../database/tasks';
import { useTaskGroupCounts, useTaskPages } from '../../hooks/tasks';
import { formatCount, joinDetails } from '../../locales/formatters';

interface GroupedTaskListProps {
  filter: TaskFilter;
  notices: ReactNode;
  emptyState: ReactElement;
  getSelection?: (task: ListedTask) => Selection;
}

export function GroupedTaskList({
  filter,
  getSelection,
  ...listProps
}: GroupedTaskListProps): ReactNode {
  const { t } = useTranslation();
  const tasksQuery = useTaskPages(filter);
  const { data: groupCounts } = useTaskGroupCounts(filter);
  return (
    <PagedList
      {...listProps}
      filter={filter}
      query={tasksQuery}
      hasSeparateCards
      renderRow={(task, previousTask) => (
        <>
          {task.group !== previousTask?.group && (
            <AppText
              role="heading"
              variant="row"
              color={task.group === 'overdue' ? colors.danger : colors.text}
            >
              {joinDetails(
                t(`tasks.groups.${task.group}`),
                groupCounts && formatCount(groupCounts[task.group] ?? 0),
              )}
            </AppText>
          )}
          <TaskCard task={task} selection={getSelection?.(task)} />
        </>
      )}
    />
  );
}
