import { OPEN_TASK_STATUSES } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard, type CountItem } from '../../components/CountCard';
import { colors } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { useTaskCount } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';

function useTaskCountItem(label: string, filter: TaskFilter): CountItem {
  const navigation = useAppNavigation();
  return {
    label,
    count: useTaskCount(filter).data,
    onPress: () => navigation.navigate('TaskList', { filter }),
  };
}

/** `scope` selects the tasks of one firm or one assignee. */
export function WorkloadCard({ scope }: { scope: TaskFilter }): ReactNode {
  const { t } = useTranslation();
  const openFilter = { ...scope, statuses: OPEN_TASK_STATUSES };
  const openItem = useTaskCountItem(t('tasks.openTasks'), openFilter);
  const overdueItem = useTaskCountItem(t('tasks.overdue'), {
    ...openFilter,
    isOverdue: true,
  });
  const completedItem = useTaskCountItem(t('people.toVerify'), {
    ...scope,
    statuses: ['completed'],
  });
  return (
    <CountCard
      items={[
        openItem,
        { ...overdueItem, alertColor: colors.danger },
        completedItem,
      ]}
    />
  );
}
