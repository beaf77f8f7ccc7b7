import { isContractorRole, isTaskOpen, isTaskOverdue } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../config/icons';
import { colors, spacing } from '../../config/theme';
import { useAccount } from '../../contexts/AccountContext';
import type { ListedTask } from '../../database/tasks';
import { useTerritoryCalendar } from '../../hooks/account';
import { useRecord, useUserName } from '../../hooks/local-queries';
import {
  capitaliseText,
  formatDueDate,
  joinDetails,
} from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Card } from '../layout/Card';
import { WrappingRow } from '../layout/WrappingRow';
import { Pill } from '../Pill';
import {
  getSelectionProps,
  SelectionIndicator,
  type Selection,
} from '../selection/SelectionIndicator';
import { Touchable } from '../Touchable';
import { TaskStatusPill } from './TaskStatusPill';

function Detail({
  icon,
  text,
  isAlert = false,
}: {
  icon: IconName;
  text: string;
  isAlert?: boolean;
}): ReactNode {
  const color = isAlert ? colors.danger : colors.textSecondary;
  return (
    <View style={styles.detail}>
      <Icon name={icon} color={color} size="xs" />
      <AppText
        variant={isAlert ? 'link' : 'caption'}
        color={color}
        style={styles.detailText}
      >
        {text}
      </AppText>
    </View>
  );
}

/** With `selection`, a tap toggles the task instead of opening it. */
export function TaskCard({
  task,
  selection,
}: {
  task: ListedTask;
  selection?: Selection;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useTerritoryCalendar();
  const isContractorUser = isContractorRole(useAccount().user.role);
  const contractorName = useRecord('contractors', task.contractorId).data?.name;
  const assigneeName = useUserName(task.assigneeId);

  function getOwnerName(): string {
    if (isContractorUser) {
      return task.assigneeId === null ? t('tasks.unassigned') : assigneeName;
    }
    return task.contractorId === null
      ? t(isTaskOpen(task) ? 'tasks.needsContractor' : 'tasks.noContractor')
      : (contractorName ?? '');
  }

  return (
    <Touchable
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
      {...getSelectionProps(selection)}
    >
      <Card style={styles.card}>
        <View style={styles.topRow}>
          <WrappingRow style={styles.pills}>
            <TaskStatusPill status={task.status} />
            {task.priority === 'urgent' && (
              <Pill
                label={t('priorities.urgent')}
                tone="red"
                icon="chevron-double-up"
              />
            )}
            {task.priority === 'high' && (
              <Pill
                label={t('priorities.high')}
                tone="grey"
                icon="chevron-up"
              />
            )}
            {task.scheduleId !== null && (
              <Pill
                label={t('schedules.task.label')}
                tone="grey"
                icon="calendar-sync-outline"
              />
            )}
          </WrappingRow>
          {selection && (
            <SelectionIndicator
              role="checkbox"
              isSelected={selection.isSelected}
            />
          )}
        </View>
        <View>
          <AppText variant="row">{task.title}</AppText>
          <AppText variant="caption">
            {joinDetails(task.code, task.assetName)}
          </AppText>
        </View>
        <WrappingRow style={styles.details}>
          <Detail icon="account-hard-hat-outline" text={getOwnerName()} />
          <Detail
            icon="calendar-outline"
            text={capitaliseText(formatDueDate(t, task, today))}
            isAlert={isTaskOverdue(task, today)}
          />
        </WrappingRow>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.md },
  topRow: { flexDirection: 'row' },
  pills: { flex: 1, gap: spacing.xs + spacing.xxs },
  details: { justifyContent: 'space-between', rowGap: spacing.xxs },
  detail: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  detailText: { flexShrink: 1 },
});
