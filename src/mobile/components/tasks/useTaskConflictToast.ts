import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { useTaskConflicts } from '../../hooks/tasks';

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
