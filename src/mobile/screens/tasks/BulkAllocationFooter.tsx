import {
  MAX_BULK_ALLOCATION_COUNT,
  type BulkAllocationResult,
  type Task,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useAllocateTasks } from '../../hooks/task-actions';
import { AllocateSheet } from './AllocateSheet';

export function BulkAllocationFooter({
  tasks,
  onAllocated,
}: {
  tasks: Task[];
  onAllocated: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const allocateTasks = useAllocateTasks();
  const sheet = useSheetState();
  const isOverLimit = tasks.length > MAX_BULK_ALLOCATION_COUNT;
  const label = isOverLimit
    ? t('tasks.bulk.overLimit', { maximum: MAX_BULK_ALLOCATION_COUNT })
    : t('tasks.bulk.allocate', { count: tasks.length });

  function reportResult({
    allocatedTasks,
    conflictingTasks,
  }: BulkAllocationResult): void {
    const hasConflicts = conflictingTasks.length > 0;
    Toast.show({
      type: hasConflicts ? 'error' : 'success',
      text1: t('tasks.bulk.allocated', { count: allocatedTasks.length }),
      text2: hasConflicts
        ? t('tasks.bulk.conflicts', {
            codes: conflictingTasks.map(task => task.code).join(', '),
          })
        : undefined,
      autoHide: !hasConflicts,
    });
    onAllocated();
  }

  return (
    <ScreenFooter>
      <Button
        label={label}
        isDisabled={tasks.length === 0 || isOverLimit}
        isBusy={allocateTasks.isPending}
        onPress={sheet.openSheet}
      />
      <AllocateSheet
        state={sheet}
        onSelect={contractorId =>
          allocateTasks.mutate(
            { tasks, contractorId },
            { onSuccess: reportResult },
          )
        }
      />
    </ScreenFooter>
  );
}
