import type { Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionList } from '../../components/sheets/OptionList';
import { Sheet } from '../../components/sheets/Sheet';
import type { SheetState } from '../../components/sheets/useSheetState';
import { useUsers } from '../../hooks/people';
import { useQueueAssignment } from '../../hooks/task-actions';
import { useWorkloads } from '../../hooks/tasks';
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
  const { data: workloads = {} } = useWorkloads('assignee_id');
  const queueAssignment = useQueueAssignment();

  function assignTask(assigneeId: string | null): void {
    state.closeAndRun(() => {
      if (assigneeId !== task.assigneeId) {
        queueAssignment.mutate({ task, assigneeId });
      }
    });
  }

  return (
    <Sheet
      state={state}
      title={t('taskActions.assign')}
      action={
        task.assigneeId === null
          ? undefined
          : { label: t('tasks.unassign'), onPress: () => assignTask(null) }
      }
    >
      <OptionList
        role="radio"
        options={users
          .filter(
            user => user.active && user.contractorId === task.contractorId,
          )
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
        selectedValues={[task.assigneeId]}
        onPress={assignTask}
      />
    </Sheet>
  );
}
