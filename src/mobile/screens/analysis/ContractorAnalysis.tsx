import {
  CONTRACTED_TASK_STATUSES,
  type DisasterEvent,
  type EventAnalysis,
} from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/layout/Section';
import { ContractorCard } from './ContractorCard';
import { OverdueChart } from './TaskCharts';
import { useDrillDown } from './useDrillDown';

export function ContractorAnalysis({
  event,
  analysis,
}: {
  event: DisasterEvent;
  analysis: EventAnalysis;
}): ReactNode {
  const { t } = useTranslation();
  const { openTasks } = useDrillDown(event);

  if (analysis.contractorPerformance.length === 0) {
    return (
      <EmptyState
        icon="account-hard-hat-outline"
        title={t('analysis.contractors.empty.title')}
        message={t('analysis.contractors.empty.message')}
        action={{
          label: t('analysis.contractors.empty.action'),
          onPress: () => openTasks({}),
        }}
      />
    );
  }
  return (
    <>
      <OverdueChart analysis={analysis} onPressBar={openTasks} />
      <Section title={t('analysis.contractors.title')}>
        {analysis.contractorPerformance.map(performance => (
          <ContractorCard
            key={performance.contractorId}
            performance={performance}
            onPress={() =>
              openTasks({
                contractorIds: [performance.contractorId],
                statuses: CONTRACTED_TASK_STATUSES,
              })
            }
          />
        ))}
        <AppText variant="caption">
          {t('analysis.contractors.explanation')}
        </AppText>
      </Section>
    </>
  );
}
