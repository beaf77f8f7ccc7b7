import { OPEN_TASK_STATUSES } from '@standfast/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { TaskBrowser } from './TaskBrowser';

export function TasksTabScreen(): ReactNode {
  return (
    <TaskBrowser exit="none" initialFilter={{ statuses: OPEN_TASK_STATUSES }} />
  );
}

/** Opened from a count. Its filter state is independent of the Tasks tab. */
export function TaskListScreen({ route }: ScreenProps<'TaskList'>): ReactNode {
  return <TaskBrowser exit="back" initialFilter={route.params.filter} />;
}
