import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskFilter } from '../../database/task-filter';
import { useTaskCount, useTaskPages } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';
import { Section } from '../layout/Section';
import { TaskCard } from './TaskCard';

const CARD_COUNT = 4;

/** The first few tasks that match `filter`. Renders nothing when there are none. */
export function TaskCardsSection({
  title,
  filter,
}: {
  title: string;
  filter: TaskFilter;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tasks = [] } = useTaskPages(filter, CARD_COUNT);
  const { data: taskCount = 0 } = useTaskCount(filter);

  if (tasks.length === 0) {
    return null;
  }
  return (
    <Section
      title={title}
      action={
        taskCount > CARD_COUNT
          ? {
              label: t('tasks.seeAll', { taskCount }),
              onPress: () => navigation.navigate('TaskList', { filter }),
            }
          : undefined
      }
    >
      {tasks.map(task => (
        <TaskCard key={task.id} task={task} />
      ))}
    </Section>
  );
}
