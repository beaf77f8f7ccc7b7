import { StackActions, useNavigation } from '@react-navigation/native';
import type { UserNotification } from '@standfast/domain';
import { useMarkRead } from '../hooks/notifications';
import type { MainStackParams } from './routes';

type Destination = {
  [Name in keyof MainStackParams]: {
    name: Name;
    params: MainStackParams[Name];
  };
}[keyof MainStackParams];

/** The switch is exhaustive, so a new kind does not compile until it has a destination. */
function getDestination({
  kind,
  taskId,
  userId,
}: UserNotification): Destination {
  switch (kind) {
    case 'assignAssets':
      return {
        name: 'AssetList',
        params: { criteria: { assessorId: userId } },
      };
    case 'overdue':
      return taskId === null
        ? { name: 'TaskList', params: { filter: { isOverdue: true } } }
        : { name: 'TaskDetail', params: { taskId } };
    case 'redRating':
    case 'allocate':
    case 'assign':
    case 'decline':
    case 'complete':
    case 'reopen':
    case 'recall':
    case 'cancel':
      return taskId === null
        ? { name: 'TaskList', params: { filter: {} } }
        : { name: 'TaskDetail', params: { taskId } };
  }
}

/** Returns a function that marks a notification read and shows its destination. */
export function useOpenNotification(): (
  notification: UserNotification,
) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return notification => {
    markRead.mutate([notification.id]);
    const { name, params } = getDestination(notification);
    // A push keeps the current screen, and any unsaved input, beneath the destination.
    navigation.dispatch(StackActions.push(name, params));
  };
}
