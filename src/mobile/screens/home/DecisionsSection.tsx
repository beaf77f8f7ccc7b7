import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ShortcutSection,
  type Shortcut,
} from '../../components/ShortcutSection';
import { TASK_ACTION_ICONS, type IconName } from '../../config/icons';
import type { Tone } from '../../config/theme';
import type { TaskFilter } from '../../database/task-filter';
import { useTaskCount, useTaskPages } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';
import { useRecommendationsShortcut } from '../assessments/useRecommendationsShortcut';

const TASK_DECISIONS = {
  urgent: {
    filter: { statuses: ['draft'], priorities: ['urgent'] },
    icon: 'alert-octagon-outline',
    tone: 'red',
  },
  declined: {
    filter: { statuses: ['declined'] },
    icon: TASK_ACTION_ICONS.decline,
    tone: 'yellow',
  },
  completed: {
    filter: { statuses: ['completed'] },
    icon: TASK_ACTION_ICONS.verify,
    tone: 'violet',
  },
  draft: {
    filter: { statuses: ['draft'], priorities: ['high', 'normal', 'low'] },
    icon: TASK_ACTION_ICONS.allocate,
    tone: 'blue',
  },
} satisfies Record<string, { filter: TaskFilter; icon: IconName; tone: Tone }>;

function useTaskDecision(name: keyof typeof TASK_DECISIONS): Shortcut {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filter, icon, tone } = TASK_DECISIONS[name];
  const { data: count = 0 } = useTaskCount(filter);
  const firstTask = useTaskPages(filter, 1).data?.[0];
  if (!firstTask) {
    return false;
  }
  return {
    icon,
    tone,
    label: t(`home.decisions.${name}.title`, { count }),
    description: t('home.decisions.example', {
      count,
      assetName: firstTask.assetName,
    }),
    onPress: () =>
      count === 1
        ? navigation.navigate('TaskDetail', { taskId: firstTask.id })
        : navigation.navigate('TaskList', { filter }),
  };
}

/** Covers every event, so that an urgent task is not hidden by the one that is picked. */
export function DecisionsSection(): ReactNode {
  const { t } = useTranslation();
  const shortcuts = [
    useTaskDecision('urgent'),
    useTaskDecision('declined'),
    useTaskDecision('completed'),
    useTaskDecision('draft'),
    useRecommendationsShortcut(),
  ];
  return (
    <ShortcutSection title={t('home.decisions.title')} shortcuts={shortcuts} />
  );
}
