import { CONTRACTOR_HELD_STATUSES, type TaskStatus } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingAssigned } from '../../components/tasks/NothingAssigned';
import { TaskCardsSection } from '../../components/tasks/TaskCardsSection';
import { useAccount } from '../../contexts/AccountContext';
import { useHasPermission } from '../../hooks/account';
import { useTaskCount } from '../../hooks/tasks';

const ACCEPTED_STATUSES: TaskStatus[] = ['accepted', 'inProgress'];

export function ContractorWork(): ReactNode {
  const { t } = useTranslation();
  const { user } = useAccount();
  const canDispatchTasks = useHasPermission('dispatchTasks');
  const { data: heldCount } = useTaskCount({
    statuses: CONTRACTOR_HELD_STATUSES,
  });

  if (heldCount === 0) {
    return <NothingAssigned />;
  }
  if (!canDispatchTasks) {
    return (
      <TaskCardsSection
        title={t('home.ownTasks')}
        filter={{ statuses: CONTRACTOR_HELD_STATUSES, assigneeId: user.id }}
      />
    );
  }
  return (
    <>
      <TaskCardsSection
        title={t('home.allocatedTasks')}
        filter={{ statuses: ['allocated'] }}
      />
      <TaskCardsSection
        title={t('home.unassignedTasks')}
        filter={{ statuses: ACCEPTED_STATUSES, isUnassigned: true }}
      />
      <TaskCardsSection
        title={t('home.ownTasks')}
        filter={{ statuses: ACCEPTED_STATUSES, assigneeId: user.id }}
      />
      <TaskCardsSection
        title={t('home.tasksInProgress')}
        filter={{ statuses: ['inProgress'] }}
      />
    </>
  );
}
