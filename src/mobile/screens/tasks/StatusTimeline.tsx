import type { Task, TaskStatus } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Card } from '../../components/layout/Card';
import { useIsNarrowScreen } from '../../components/layout/useIsNarrowScreen';
import { Notice } from '../../components/Notice';
import { TASK_ACTION_ICONS } from '../../config/icons';
import { colors, radii, spacing } from '../../config/theme';

const STEPS: TaskStatus[] = [
  'allocated',
  'accepted',
  'inProgress',
  'completed',
  'verified',
];
const MARKER_SIZE = 24;

function Steps({ status }: { status: TaskStatus }): ReactNode {
  const { t } = useTranslation();
  const areAllLabelsShown = !useIsNarrowScreen();
  const currentIndex = STEPS.indexOf(status);
  const summary = t('tasks.step', {
    status: t(`taskStatuses.${status}`),
    number: currentIndex + 1,
    total: STEPS.length,
  });
  return (
    <Card accessible role="img" aria-label={summary} style={styles.card}>
      <View style={styles.steps}>
        {STEPS.map((step, index) => {
          const isReached = index <= currentIndex;
          const isDone = index < currentIndex || status === 'verified';
          return (
            <View key={step} style={styles.step}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.line,
                    isReached && styles.reached,
                    index === 0 && styles.hidden,
                  ]}
                />
                <View style={[styles.marker, isReached && styles.reached]}>
                  {isReached && (
                    <Icon
                      name={isDone ? 'check' : 'circle-medium'}
                      color={colors.textOnDark}
                      size={isDone ? 'xs' : 'sm'}
                    />
                  )}
                </View>
                <View
                  style={[
                    styles.line,
                    isDone && styles.reached,
                    index === STEPS.length - 1 && styles.hidden,
                  ]}
                />
              </View>
              {areAllLabelsShown && (
                <AppText
                  variant="axis"
                  color={
                    index === currentIndex
                      ? colors.primaryDark
                      : colors.textSecondary
                  }
                  allowFontScaling={false}
                >
                  {t(`taskStatuses.${step}`)}
                </AppText>
              )}
            </View>
          );
        })}
      </View>
      {!areAllLabelsShown && (
        <AppText variant="link" color={colors.primaryDark} isCentred>
          {summary}
        </AppText>
      )}
    </Card>
  );
}

/** The steps from allocation to verification, or a notice for a status outside them. */
export function StatusTimeline({
  task: { status, declineReason },
}: {
  task: Task;
}): ReactNode {
  const { t } = useTranslation();
  const title = t(`taskStatuses.${status}`);
  if (status === 'draft') {
    return (
      <Notice
        tone="blue"
        icon="file-edit-outline"
        title={title}
        message={t('tasks.draftMessage')}
      />
    );
  }
  if (status === 'declined') {
    return (
      <Notice
        tone="yellow"
        icon={TASK_ACTION_ICONS.decline}
        title={title}
        message={declineReason ?? undefined}
      />
    );
  }
  if (status === 'cancelled') {
    return (
      <Notice
        tone="red"
        icon={TASK_ACTION_ICONS.cancel}
        title={title}
        message={t('tasks.cancelledMessage')}
      />
    );
  }
  return <Steps status={status} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md + spacing.xxs,
  },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.border,
  },
  reached: { borderColor: colors.primary, backgroundColor: colors.primary },
  hidden: { opacity: 0 },
});
