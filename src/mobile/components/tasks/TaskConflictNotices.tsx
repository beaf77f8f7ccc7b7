import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissTaskConflict } from '../../hooks/task-actions';
import { useTaskConflicts } from '../../hooks/tasks';
import { Notice } from '../Notice';

/** One notice for each conflict, or only for `taskId`'s, until the user dismisses it. */
export function TaskConflictNotices({
  taskId,
}: {
  taskId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { data: tasks = [] } = useTaskConflicts();
  const dismissConflict = useDismissTaskConflict();
  return tasks
    .filter(task => taskId === undefined || task.id === taskId)
    .map(({ id, code, title }) => (
      <Notice
        key={id}
        tone="yellow"
        icon="sync-alert"
        title={t('tasks.conflict.title', { code })}
        message={t('tasks.conflict.message', { title })}
        action={{
          label: t('tasks.conflict.dismiss'),
          onPress: () => dismissConflict.mutate(id),
        }}
      />
    ));
}
