import { findTaskAction } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { Pill } from '../../components/Pill';
import { TASK_ACTION_ICONS, type IconName } from '../../config/icons';
import { colors, spacing } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { useRecord, useUserName } from '../../hooks/local-queries';
import { capitaliseText, formatTimestamp } from '../../locales/formatters';
import type { ActivityEntry } from '../../services/tasks/task-activity';
import { getSyncFlags } from '../../components/sync-flags';

function useActivitySummary(entry: ActivityEntry): {
  icon: IconName;
  summary: string;
} {
  const { t } = useTranslation();
  const { kind, fromStatus, toStatus } = entry;
  const authorName = useUserName(entry.authorId);
  const names = {
    author:
      authorName ||
      t(entry.authorId === null ? 'app.name' : 'taskActivity.governmentStaff'),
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
      icon: 'source-merge',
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

export function ActivityRow({ entry }: { entry: ActivityEntry }): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { icon, summary } = useActivitySummary(entry);
  return (
    <View style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <View style={styles.content}>
        <View>
          <AppText variant="label">{summary}</AppText>
          <WrappingRow>
            <AppText variant="caption">
              {capitaliseText(formatTimestamp(t, entry.createdAt, calendar))}
            </AppText>
            {getSyncFlags(t, entry).map(flag => (
              <Pill key={flag.label} {...flag} />
            ))}
          </WrappingRow>
        </View>
        {entry.text !== '' && <AppText selectable>{entry.text}</AppText>}
        {entry.photos.length > 0 && (
          <PhotoGallery title={summary} photos={entry.photos} columnCount={3} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  content: { flex: 1, gap: spacing.sm },
});
