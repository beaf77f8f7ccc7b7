import { findTaskAction } from '@standfast/domain';
import { useTranslation } from 'react-i18next';
import { TASK_ACTION_ICONS, type IconName } from '../../config/icons';
import { useRecord, useUserName } from '../../hooks/local-queries';
import type { ActivityEntry } from '../../services/tasks/task-activity';

export function useActivitySummary(entry: ActivityEntry): {
  icon: IconName;
  summary: string;
} {
  const { t } = useTranslation();
  const { kind, fromStatus, toStatus } = entry;
  const authorName = useUserName(entry.authorId);
  const names = {
    author:
      authorName ||
      t(entry.authorId === null ? 'app.name' : 'taskActivity.unknownAuthor'),
    assignee: useUserName(entry.assigneeId),
    contractor: useRecord('contractors', entry.contractorId).data?.name ?? '',
  };
  const action = fromStatus && toStatus && findTaskAction(fromStatus, toStatus);

  if (kind === 'scheduledCreation') {
    return {
      icon: 'calendar-sync-outline',
      summary: t('taskActivity.createBySchedule'),
    };
  }
  if (kind === 'assignment') {
    return {
      icon: 'account-arrow-right-outline',
      summary: t(
        entry.assigneeId ? 'taskActivity.assign' : 'taskActivity.unassign',
        names,
      ),
    };
  }
  if (kind === 'statusChange' && action) {
    return {
      icon: TASK_ACTION_ICONS[action],
      summary:
        action === 'allocate' && entry.authorId === null
          ? t('taskActivity.allocateBySchedule', names)
          : t(`taskActivity.${action}`, names),
    };
  }
  if (toStatus) {
    return {
      icon: 'sync-alert',
      summary: t('taskActivity.conflict', {
        ...names,
        status: t(`taskStatuses.${toStatus}`),
      }),
    };
  }
  if (entry.text === '') {
    return {
      icon: 'image-outline',
      summary: t('taskActivity.photos', {
        ...names,
        count: entry.photos.length,
      }),
    };
  }
  return kind === 'progress'
    ? { icon: 'hammer-wrench', summary: t('taskActivity.progress', names) }
    : {
        icon: 'comment-text-outline',
        summary: t('taskActivity.comment', names),
      };
}
