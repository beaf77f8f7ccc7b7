import { canReadTask, type Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Card } from '../../components/layout/Card';
import { RecordLoader } from '../../components/layout/RecordLoader';
import { TitleRow } from '../../components/layout/TitleRow';
import { TaskConflictNotices } from '../../components/tasks/TaskConflictNotices';
import { spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useEvent } from '../../hooks/account';
import { useAsset } from '../../hooks/assets';
import { useTask } from '../../hooks/tasks';
import type { ScreenProps } from '../../navigation/routes';
import { ActivitySection } from './ActivitySection';
import { StatusTimeline } from './StatusTimeline';
import { TaskContacts } from './TaskContacts';
import { TaskDetailLayout } from './TaskDetailLayout';
import { TaskPhotos } from './TaskPhotos';
import { TaskScheduleCard } from './TaskScheduleCard';
import { TaskSite } from './TaskSite';

function TaskDetail({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { data: asset } = useAsset(task.assetId);
  const event = useEvent(task.eventId ?? undefined);
  return (
    <TaskDetailLayout task={task}>
      <TaskConflictNotices taskId={task.id} />
      <StatusTimeline task={task} />
      {asset && <TaskSite asset={asset} />}
      <Card style={styles.description}>
        <TitleRow variant="label" title={t('tasks.descriptionHeading')} />
        <AppText selectable>{task.description || task.title}</AppText>
        {event && <AppText variant="caption">{event.name}</AppText>}
      </Card>
      {task.scheduleId !== null && (
        <TaskScheduleCard scheduleId={task.scheduleId} />
      )}
      <TaskPhotos task={task} />
      <TaskContacts task={task} />
      <ActivitySection task={task} />
    </TaskDetailLayout>
  );
}

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>): ReactNode {
  const { t } = useTranslation();
  const { taskId, declinedTask } = route.params;
  const { user } = useAccount();
  const taskQuery = useTask(taskId);
  const task =
    taskQuery.data &&
    (canReadTask(user, taskQuery.data) ? taskQuery.data : null);

  if (declinedTask && !task) {
    return (
      <TaskDetailLayout task={declinedTask}>
        <StatusTimeline task={declinedTask} />
        <EmptyState
          icon="undo-variant"
          title={t('tasks.returned.title')}
          message={t('tasks.returned.message')}
          action={{
            label: t('common.done'),
            onPress: () => navigation.goBack(),
          }}
        />
      </TaskDetailLayout>
    );
  }
  return (
    <RecordLoader title={t('tasks.task')} query={{ ...taskQuery, data: task }}>
      {visibleTask => <TaskDetail task={visibleTask} />}
    </RecordLoader>
  );
}

const styles = StyleSheet.create({
  description: { gap: spacing.sm },
});
