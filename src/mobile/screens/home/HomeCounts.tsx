import { isContractorRole, OPEN_TASK_STATUSES } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CountCard } from '../../components/CountCard';
import { colors, tones } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import type { TaskFilter } from '../../database/task-filter';
import { useQueueEntries } from '../../hooks/sync';
import { useTaskCount } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';

export function HomeCounts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, selectedEvent } = useAccount();
  // A contractor user's counts cover every event, whichever one is selected.
  const openFilter: TaskFilter = {
    statuses: OPEN_TASK_STATUSES,
    eventId: isContractorRole(user.role) ? undefined : selectedEvent?.id,
    // An assessor can read every task, but is responsible for none of them.
    assigneeId: user.role === 'assessor' ? user.id : undefined,
  };
  const overdueFilter = { ...openFilter, isOverdue: true };
  const { data: openCount } = useTaskCount(openFilter);
  const { data: overdueCount } = useTaskCount(overdueFilter);
  const { data: queueEntries } = useQueueEntries();
  return (
    <CountCard
      items={[
        {
          label: t('tasks.openTasks'),
          count: openCount,
          onPress: () =>
            navigation.navigate('TaskList', { filter: openFilter }),
        },
        {
          label: t('tasks.overdue'),
          count: overdueCount,
          alertColor: colors.danger,
          onPress: () =>
            navigation.navigate('TaskList', { filter: overdueFilter }),
        },
        {
          label: t('home.unsynced'),
          count: queueEntries?.length,
          alertColor: tones.yellow.onTint,
          onPress: () => navigation.navigate('Tabs', { screen: 'Profile' }),
        },
      ]}
    />
  );
}
