import type { Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { useUsers } from '../../hooks/people';
import { useQueueAssignment } from '../../hooks/task-actions';
import { useAssigneeWorkloads } from '../../hooks/tasks';
import { joinDetails } from '../../locales/formatters';

export function AssignSheet({
  state,
  task,
}: {
  state: SheetState;
  task: Task;
}): ReactNode {
  const { t } = useTranslation();
  const { data: users = [] } = useUsers();
  const { data: workloads = {} } = useAssigneeWorkloads();
  const queueAssignment = useQueueAssignment();

  function assignTask(assigneeId: string | null): void {
    if (assigneeId !== task.assigneeId) {
      queueAssignment.mutate({ task, assigneeId });
    }
  }

  return (
    <OptionSheet
      state={state}
      title={t('taskActions.assign')}
      action={
        task.assigneeId === null
          ? undefined
          : {
              label: t('tasks.unassign'),
              onPress: () => state.closeAndRun(() => assignTask(null)),
            }
      }
      options={users
        .filter(user => user.active && user.contractorId === task.contractorId)
        .map(({ id, displayName, role }) => ({
          value: id,
          label: displayName,
          description: joinDetails(
            t(`roles.${role}`),
            t('tasks.openTaskCount', {
              count: workloads[id]?.openCount ?? 0,
            }),
          ),
          icon: 'account-hard-hat-outline',
          tone: 'blue',
        }))}
      selectedValue={task.assigneeId}
      onSelect={assignTask}
    />
  );
}
