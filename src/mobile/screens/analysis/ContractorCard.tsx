import type { ContractorPerformance } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { WrappingRow } from '../../components/layout/WrappingRow';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../config/theme';
import { formatCount } from '../../locales/formatters';
import { formatDays } from './analysis-formatters';

function Metric({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible style={styles.metric}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="section">{value}</AppText>
    </View>
  );
}

export function ContractorCard({
  performance,
  onPress,
}: {
  performance: ContractorPerformance;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { taskCount, completedCount, medianCompletionDays } = performance;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="account-hard-hat-outline" tone="blue" />}
        title={performance.name}
        subtitle={
          taskCount > 0
            ? t('analysis.contractors.completed', { completedCount, taskCount })
            : t('analysis.contractors.noTasks')
        }
        onPress={taskCount > 0 ? onPress : undefined}
      />
      <WrappingRow style={styles.metrics}>
        <Metric
          label={t('analysis.contractors.median')}
          value={
            medianCompletionDays === null
              ? t('analysis.contractors.noMedian')
              : formatDays(t, medianCompletionDays)
          }
        />
        <Metric
          label={t('analysis.contractors.declined')}
          value={formatCount(performance.declineCount)}
        />
        <Metric
          label={t('analysis.contractors.reopened')}
          value={formatCount(performance.reopenCount)}
        />
      </WrappingRow>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  metrics: { paddingVertical: spacing.md },
  metric: { flexGrow: 1, minWidth: '28%' },
});
