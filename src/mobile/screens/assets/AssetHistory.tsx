import type { Task } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssessmentRow } from '../../components/assessments/AssessmentRow';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { TASK_ACTION_ICONS } from '../../config/icons';
import { useTerritoryCalendar } from '../../hooks/account';
import { useAssetHistory } from '../../hooks/asset-history';
import { useRecord } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import type { HistoryEntry } from '../../services/assets/asset-history';

function RepairRow({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const calendar = useTerritoryCalendar();
  const { data: contractor } = useRecord('contractors', task.contractorId);
  return (
    <ListRow
      title={task.title}
      subtitle={joinDetails(
        contractor?.name,
        formatTimestamp(t, task.statusChangedAt, calendar),
      )}
      leading={<IconTile icon="hammer-wrench" tone="violet" />}
      onPress={() => navigation.push('TaskDetail', { taskId: task.id })}
    >
      <Pill
        tone="violet"
        icon={TASK_ACTION_ICONS.verify}
        label={t('assets.history.verified')}
      />
    </ListRow>
  );
}

function HistoryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const { t } = useTranslation();
  switch (entry.kind) {
    case 'assessment':
      return <AssessmentRow assessment={entry.assessment} />;
    case 'repair':
      return <RepairRow task={entry.task} />;
    case 'returnToService':
      return (
        <ListRow
          title={t('assets.history.returned')}
          subtitle={t('assets.history.outage', { count: entry.dayCount })}
          leading={<IconTile icon="door-open" tone="blue" />}
        />
      );
  }
}

export function AssetHistory({ assetId }: { assetId: string }): ReactNode {
  const { t } = useTranslation();
  const historyQuery = useAssetHistory(assetId);
  return (
    <Section title={t('assets.history.title')}>
      <QueryView query={historyQuery}>
        {entries => (
          <ListCard>
            {entries.map(entry => (
              <HistoryRow key={entry.id} entry={entry} />
            ))}
            {!entries.some(entry => entry.kind === 'assessment') && (
              <ListRow
                title={t('assets.noAssessments.title')}
                subtitle={t('assets.noAssessments.message')}
                leading={<IconTile icon="clipboard-text-outline" />}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </Section>
  );
}
