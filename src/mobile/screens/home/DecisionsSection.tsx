import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MenuItem } from '../../components/MenuItemRow';
import {
  ShortcutSection,
  type Shortcut,
} from '../../components/ShortcutSection';
import { TASK_ACTION_ICONS, type IconName } from '../../config/icons';
import type { Tone } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import type { TaskFilter } from '../../database/task-filter';
import {
  useAssetCount,
  useAssetPages,
  type AssetCriteria,
} from '../../hooks/assets';
import { usePendingReviewSummary } from '../../hooks/recommendations';
import { useTaskCount, useTaskPages } from '../../hooks/tasks';
import { useAppNavigation } from '../../navigation/routes';
import {
  REASSESSMENT_CRITERIA,
  UNASSIGNED_CRITICAL_CRITERIA,
} from '../assignments/assignment-criteria';

const TASK_SHORTCUTS = {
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

function useTaskShortcut(name: keyof typeof TASK_SHORTCUTS): Shortcut {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filter, icon, tone } = TASK_SHORTCUTS[name];
  const { data: count = 0 } = useTaskCount(filter);
  const firstTask = useTaskPages(filter, 1).data?.[0];
  if (!firstTask) {
    return false;
  }
  return {
    icon,
    tone,
    label: t(`home.decisions.${name}.title`, { count }),
    description: t('home.decisions.assets', {
      count,
      otherCount: count - 1,
      assetName: firstTask.assetName,
    }),
    onPress: () =>
      count === 1
        ? navigation.navigate('TaskDetail', { taskId: firstTask.id })
        : navigation.navigate('TaskList', { filter }),
  };
}

const NEEDS_TASK_CRITERIA: AssetCriteria = { recoveryStage: 'needsTask' };

function useAssetShortcut(criteria: AssetCriteria, item: MenuItem): Shortcut {
  const { t } = useTranslation();
  const count = useAssetCount(criteria);
  const firstAsset = useAssetPages(criteria, null, 1).data?.[0];
  return (
    firstAsset !== undefined && {
      ...item,
      description: t('home.decisions.assets', {
        count,
        otherCount: count - 1,
        assetName: firstAsset.name,
      }),
    }
  );
}

function useUnassignedCriticalShortcut(): Shortcut {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selectedEvent: event } = useAccount();
  const criteria = { ...UNASSIGNED_CRITICAL_CRITERIA, eventId: event?.id };
  const count = useAssetCount(criteria);
  return (
    event?.status === 'active' &&
    count > 0 && {
      label: t('assignments.criticalUnassigned', { count }),
      description: t('assignments.criticalUnassignedHint'),
      icon: 'account-alert-outline',
      tone: 'yellow',
      onPress: () =>
        navigation.navigate('AssetAssignment', { eventId: event.id, criteria }),
    }
  );
}

function useRecommendationsShortcut(): Shortcut {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = usePendingReviewSummary();
  return (
    summary !== undefined && {
      icon: 'clipboard-list-outline',
      tone: 'blue',
      label: t('recommendations.shortcut'),
      description: summary,
      onPress: () => navigation.navigate('Recommendations'),
    }
  );
}

/** Covers every event, so that the selected event never hides an urgent task. */
export function DecisionsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const shortcuts = [
    useTaskShortcut('urgent'),
    useUnassignedCriticalShortcut(),
    useTaskShortcut('declined'),
    useTaskShortcut('completed'),
    useTaskShortcut('draft'),
    useAssetShortcut(NEEDS_TASK_CRITERIA, {
      label: t('home.decisions.needsTask'),
      icon: 'home-alert-outline',
      tone: 'yellow',
      onPress: () =>
        navigation.navigate('AssetList', {
          criteria: NEEDS_TASK_CRITERIA,
          title: t('home.decisions.needsTask'),
        }),
    }),
    useRecommendationsShortcut(),
    useAssetShortcut(REASSESSMENT_CRITERIA, {
      label: t('reassessment.title'),
      icon: 'home-search-outline',
      tone: 'violet',
      onPress: () => navigation.navigate('Reassessment'),
    }),
  ];
  return (
    <ShortcutSection title={t('home.decisions.title')} shortcuts={shortcuts} />
  );
}
