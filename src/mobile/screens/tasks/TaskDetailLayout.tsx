import { isTaskOpen, type Task } from '@standfast/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SyncingScrollBody } from '../../components/layout/SyncingScrollBody';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import type { MenuItem } from '../../components/MenuItemRow';
import { MenuButton } from '../../components/sheets/MenuButton';
import { useSheetState } from '../../components/sheets/useSheetState';
import { TASK_ACTION_ICONS, type IconName } from '../../config/icons';
import { useAccount } from '../../contexts/AccountContext';
import { useTerritoryCalendar } from '../../hooks/account';
import { useQueueTransition } from '../../hooks/task-actions';
import { formatDueDate, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AllocateSheet } from './AllocateSheet';
import { AssignSheet } from './AssignSheet';
import { getCommandLayout, type TaskCommand } from './task-commands';

const COMMAND_ICONS: Record<TaskCommand, IconName> = {
  ...TASK_ACTION_ICONS,
  assign: 'account-arrow-right-outline',
  progress: 'hammer-wrench',
  edit: 'pencil-outline',
};

/** The header, buttons and sheets that act on a task, around `children`. */
export function TaskDetailLayout({
  task,
  children,
}: PropsWithChildren<{ task: Task }>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useTerritoryCalendar();
  const { primary, secondary, menu } = getCommandLayout(
    useAccount().user,
    task,
  );
  const isNarrowScreen = useIsNarrowScreen();
  const queueTransition = useQueueTransition();
  const allocateSheet = useSheetState();
  const assignSheet = useSheetState();

  function runCommand(command: TaskCommand): void {
    if (command === 'allocate') {
      allocateSheet.openSheet();
    } else if (command === 'assign') {
      assignSheet.openSheet();
    } else if (command === 'edit') {
      navigation.navigate('TaskForm', {
        assetId: task.assetId,
        taskId: task.id,
      });
    } else if (
      command === 'accept' ||
      command === 'start' ||
      command === 'verify'
    ) {
      queueTransition.mutate({ task, action: command });
    } else {
      navigation.navigate('TaskNote', { taskId: task.id, purpose: command });
    }
  }

  function createMenuItem(command: TaskCommand): MenuItem {
    return {
      label: t(`taskActions.${command}`),
      icon: COMMAND_ICONS[command],
      tone: command === 'cancel' ? 'red' : 'blue',
      onPress: () => runCommand(command),
    };
  }

  return (
    <Screen>
      <ScreenHeader
        title={task.title}
        subtitle={joinDetails(
          task.code,
          t(`priorities.${task.priority}`),
          isTaskOpen(task) && formatDueDate(t, task, today),
        )}
        trailing={
          menu.length > 0 && (
            <MenuButton title={task.title} items={menu.map(createMenuItem)} />
          )
        }
      />
      <SyncingScrollBody>{children}</SyncingScrollBody>
      {primary && (
        <ScreenFooter>
          <ButtonRow>
            {secondary && (
              <Button
                variant="secondary"
                label={t(`taskActions.${secondary}`)}
                onPress={() => runCommand(secondary)}
              />
            )}
            <Button
              label={t(`taskActions.${primary}`)}
              icon={
                secondary && isNarrowScreen ? undefined : COMMAND_ICONS[primary]
              }
              onPress={() => runCommand(primary)}
              isBusy={queueTransition.isPending}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
      <AllocateSheet
        state={allocateSheet}
        onSelect={contractorId =>
          queueTransition.mutate({ task, action: 'allocate', contractorId })
        }
      />
      <AssignSheet state={assignSheet} task={task} />
    </Screen>
  );
}
