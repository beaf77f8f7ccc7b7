import type { Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useTaskActivity } from '../../hooks/tasks';
import { describeError } from '../../locales/error-text';
import { useAppNavigation } from '../../navigation/routes';
import { ActivityRow } from './ActivityRow';

export function ActivitySection({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: activity, error, refetch } = useTaskActivity(task);
  return (
    <Section
      title={t('taskActivity.title')}
      action={{
        label: t('taskNote.comment.title'),
        onPress: () =>
          navigation.navigate('TaskNote', {
            taskId: task.id,
            purpose: 'comment',
          }),
      }}
    >
      {error && (
        <Notice
          tone="yellow"
          icon="cloud-off-outline"
          title={t('taskActivity.unavailable')}
          message={describeError(t, error)}
          action={{
            label: t('common.tryAgain'),
            onPress: () => void refetch(),
          }}
        />
      )}
      {!activity && !error && <Skeleton />}
      {activity && (
        <ListCard>
          {activity.entries.map(entry => (
            <ActivityRow key={entry.id} entry={entry} />
          ))}
          {activity.entries.length === 0 && (
            <ListRow
              title={t('taskActivity.empty.title')}
              subtitle={t('taskActivity.empty.message')}
              leading={<IconTile icon="history" />}
            />
          )}
        </ListCard>
      )}
    </Section>
  );
}
