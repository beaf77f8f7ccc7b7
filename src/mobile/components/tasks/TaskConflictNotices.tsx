import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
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
        icon="source-merge"
        title={t('tasks.conflict.title', { code })}
        message={t('tasks.conflict.message', { title })}
        action={{
          label: t('tasks.conflict.dismiss'),
          onPress: () => dismissConflict.mutate(id),
        }}
      />
    ));
}

/** Announces a new conflict on whichever screen is open. */
export function useTaskConflictToast(): void {
  const { t } = useTranslation();
  const { data: tasks } = useTaskConflicts();
  const previousCountRef = useRef(0);

  useEffect(() => {
    const newestTask = tasks?.[previousCountRef.current];
    if (newestTask) {
      Toast.show({
        type: 'info',
        text1: t('tasks.conflict.title', { code: newestTask.code }),
        text2: t('tasks.conflict.summary'),
      });
    }
    previousCountRef.current = tasks?.length ?? 0;
  }, [t, tasks]);
}
