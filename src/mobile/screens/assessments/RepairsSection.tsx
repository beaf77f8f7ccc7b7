import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/layout/Card';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { QueryView } from '../../components/QueryView';
import { spacing } from '../../config/theme';
import type { AssessmentEntry } from '../../database/assessments';
import { useHasPermission } from '../../hooks/account';
import { useAssessmentTasks } from '../../hooks/recommendations';
import { formatCost } from '../../locales/formatters';
import { RecommendedActionRow } from './RecommendedActionRow';

/** The estimated cost and the recommended actions, where the assessment has them. */
export function RepairsSection({
  assessment,
}: {
  assessment: AssessmentEntry;
}): ReactNode {
  const { t } = useTranslation();
  const { id, estCost, recommendedActions, voidedAt, syncStatus } = assessment;
  const tasksQuery = useAssessmentTasks(id);
  const canCreateTask =
    useHasPermission('manageTasks') &&
    voidedAt === null &&
    syncStatus === 'replicated';
  return (
    <>
      {estCost !== null && (
        <Card accessible style={styles.cost}>
          <AppText variant="figure" adjustsFontSizeToFit numberOfLines={1}>
            {formatCost(estCost)}
          </AppText>
          <AppText variant="caption">{t('assessment.cost.label')}</AppText>
        </Card>
      )}
      {recommendedActions.length > 0 && (
        <Section title={t('assessment.actions.title')}>
          <QueryView query={tasksQuery}>
            {tasks => (
              <ListCard key={id}>
                {recommendedActions.map((_, actionIndex) => (
                  <RecommendedActionRow
                    key={actionIndex}
                    assessment={assessment}
                    actionIndex={actionIndex}
                    tasks={tasks}
                    canCreateTask={canCreateTask}
                  />
                ))}
              </ListCard>
            )}
          </QueryView>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cost: { gap: spacing.xxs },
});
