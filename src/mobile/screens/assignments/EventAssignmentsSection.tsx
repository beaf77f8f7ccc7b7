import type { DisasterEvent } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import type { AssessorProgress } from '../../database/assessment-assignments';
import { useAssetCount, type AssetCriteria } from '../../hooks/assets';
import { useAssessorProgress } from '../../hooks/assignments';
import { useUserName } from '../../hooks/local-queries';
import { useUsers } from '../../hooks/people';
import { useAppNavigation } from '../../navigation/routes';
import { UNASSIGNED_CRITICAL_CRITERIA } from './assignment-criteria';

function ProgressRow({
  progress: { assessorId, assignedCount, remainingCount },
  onPress,
}: {
  progress: AssessorProgress;
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const name = useUserName(assessorId);
  const doneCount = assignedCount - remainingCount;
  return (
    <ListRow
      title={name}
      subtitle={t('assignments.progress', { doneCount, assignedCount })}
      leading={<IconTile icon="clipboard-account-outline" tone="blue" />}
      onPress={remainingCount > 0 ? onPress : undefined}
    >
      <ProgressBar label={name} fraction={doneCount / assignedCount} />
    </ListRow>
  );
}

export function EventAssignmentsSection({
  event,
}: {
  event: DisasterEvent;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const eventId = event.id;
  const isActive = event.status === 'active';
  const { data: progressList } = useAssessorProgress(eventId);
  const { data: users = [] } = useUsers();
  const criticalCount = useAssetCount({
    ...UNASSIGNED_CRITICAL_CRITERIA,
    eventId,
  });

  function openAssets(criteria: AssetCriteria): void {
    if (isActive) {
      navigation.navigate('AssetAssignment', { eventId, criteria });
    } else {
      navigation.navigate('AssetList', { criteria: { ...criteria, eventId } });
    }
  }

  if (!progressList || (!isActive && progressList.length === 0)) {
    return null;
  }
  // `users` is sorted by name.
  const sortedProgressList = users.flatMap(user =>
    progressList.filter(({ assessorId }) => assessorId === user.id),
  );
  return (
    <Section
      title={t('assignments.assessors')}
      action={
        isActive
          ? { label: t('assignments.title'), onPress: () => openAssets({}) }
          : undefined
      }
    >
      <ListCard>
        {isActive && criticalCount > 0 && (
          <ListRow
            title={t('assignments.criticalUnassigned', {
              count: criticalCount,
            })}
            subtitle={t('assignments.criticalUnassignedHint')}
            leading={<IconTile icon="account-alert-outline" tone="yellow" />}
            onPress={() => openAssets(UNASSIGNED_CRITICAL_CRITERIA)}
          />
        )}
        {sortedProgressList.map(progress => (
          <ProgressRow
            key={progress.assessorId}
            progress={progress}
            onPress={() => openAssets({ assessorId: progress.assessorId })}
          />
        ))}
        {progressList.length === 0 && (
          <ListRow
            title={t('assignments.empty.title')}
            subtitle={t('assignments.empty.message')}
            leading={<IconTile icon="clipboard-account-outline" />}
            onPress={() => openAssets({})}
          />
        )}
      </ListCard>
    </Section>
  );
}
