import { OPEN_TASK_STATUSES, type Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { TaskCard } from '../../components/tasks/TaskCard';
import { useHasPermission } from '../../hooks/account';
import { useTaskPages } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';

export function AssetTasksSection({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canCreateTask = useHasPermission('manageTasks') && !asset.archived;
  const tasksQuery = useTaskPages({
    assetId: asset.id,
    statuses: OPEN_TASK_STATUSES,
  });
  return (
    <Section
      title={t('tasks.openTasks')}
      action={
        canCreateTask
          ? {
              label: t('tasks.new'),
              onPress: () =>
                navigation.navigate('TaskForm', { assetId: asset.id }),
            }
          : undefined
      }
    >
      <QueryView query={tasksQuery}>
        {tasks =>
          tasks.length > 0 ? (
            tasks.map(task => <TaskCard key={task.id} task={task} />)
          ) : (
            <ListCard>
              <ListRow
                title={t('tasks.noneOpen.title')}
                leading={<IconTile icon="clipboard-check-outline" />}
              />
            </ListCard>
          )
        }
      </QueryView>
    </Section>
  );
}
