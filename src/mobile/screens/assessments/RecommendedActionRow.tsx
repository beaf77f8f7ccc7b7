import type { ActionSource, Assessment, Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chevron } from '../../components/Chevron';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { TaskStatusPill } from '../../components/tasks/TaskStatusPill';
import { Touchable } from '../../components/Touchable';
import {
  colors,
  MAX_COMPACT_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../config/theme';
import { useCreateActionTask } from '../../hooks/recommendations';
import { useAppNavigation } from '../../navigation/routes';

interface RecommendedActionRowProps {
  assessment: ActionSource & Pick<Assessment, 'reviewedAt'>;
  actionIndex: number;
  /** The tasks that were made from the assessment. */
  tasks: Task[];
  canCreateTask: boolean;
}

function ConvertedActionRow({
  action,
  task,
}: {
  action: string | undefined;
  task: Task;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText>{action}</AppText>
        <WrappingRow>
          <TaskStatusPill status={task.status} />
          <AppText variant="caption">{task.code}</AppText>
        </WrappingRow>
      </View>
      <Chevron />
    </Touchable>
  );
}

/** Links to the action's task, or offers to create it. */
export function RecommendedActionRow({
  assessment,
  actionIndex,
  tasks,
  canCreateTask,
}: RecommendedActionRowProps): ReactNode {
  const { t } = useTranslation();
  const createTask = useCreateActionTask(assessment, actionIndex);
  const action = assessment.recommendedActions[actionIndex];
  const task = tasks.find(
    ({ sourceActionIndex }) => sourceActionIndex === actionIndex,
  );
  const isBusy = createTask.isPending || createTask.isSuccess;

  if (task) {
    return <ConvertedActionRow action={action} task={task} />;
  }
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText selectable>{action}</AppText>
        {assessment.reviewedAt !== null && (
          <AppText variant="caption">{t('recommendations.notNeeded')}</AppText>
        )}
      </View>
      {canCreateTask && (
        <Touchable
          aria-label={t('recommendations.createTaskFor', { action })}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={createTask.mutate}
          style={styles.button}
        >
          {isBusy && (
            <ActivityIndicator
              aria-hidden
              color={colors.primaryDark}
              style={StyleSheet.absoluteFill}
            />
          )}
          <AppText
            variant="link"
            color={isBusy ? 'transparent' : colors.primaryDark}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('tasks.create')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
  button: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.primaryTint,
  },
});
