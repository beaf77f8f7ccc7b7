import {
  canAssignTask,
  hasPermission,
  isTaskOpen,
  listAvailableActions,
  type Task,
  type TaskAction,
  type User,
} from '@standfast/domain';

export type TaskCommand = TaskAction | 'assign' | 'progress' | 'edit';

/** At most one of these is available at a time. */
const PRIMARY_COMMANDS: TaskCommand[] = [
  'allocate',
  'accept',
  'start',
  'complete',
  'verify',
];
/** In order of preference. */
const SECONDARY_COMMANDS: TaskCommand[] = [
  'decline',
  'reopen',
  'progress',
  'assign',
];

export interface TaskCommandLayout {
  primary: TaskCommand | undefined;
  secondary: TaskCommand | undefined;
  menu: TaskCommand[];
}

/** Arranges what `user` can do to `task` into two buttons and a menu. */
export function getCommandLayout(user: User, task: Task): TaskCommandLayout {
  const actions = listAvailableActions(user, task);
  const commands = [
    hasPermission(user.role, 'manageTasks') &&
      isTaskOpen(task) &&
      ('edit' as const),
    canAssignTask(user, task) && ('assign' as const),
    actions.includes('complete') && ('progress' as const),
    ...actions,
  ].filter(command => command !== false);

  const primary = PRIMARY_COMMANDS.find(command => commands.includes(command));
  const secondary = SECONDARY_COMMANDS.find(command =>
    commands.includes(command),
  );
  return {
    primary,
    secondary,
    menu: commands.filter(
      command => command !== primary && command !== secondary,
    ),
  };
}
