import { isTaskOverdue, type Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { TaskStatusPill } from '../../components/tasks/TaskStatusPill';
import { Touchable } from '../../components/Touchable';
import { colors, spacing } from '../../config/theme';
import { useTerritoryCalendar } from '../../hooks/account';
import { capitaliseText, formatDueDate } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';

export function OpenTaskRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { today } = useTerritoryCalendar();
  return (
    <Touchable
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="link">
          {t('schedules.openTask', { code: task.code })}
        </AppText>
        <AppText
          variant="caption"
          color={isTaskOverdue(task, today) ? colors.danger : undefined}
        >
          {capitaliseText(formatDueDate(t, task, today))}
        </AppText>
      </View>
      <TaskStatusPill status={task.status} />
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
