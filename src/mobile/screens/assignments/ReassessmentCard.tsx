import type { User } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AssetRow } from '../../components/assets/AssetRow';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout/Card';
import { useSheetState } from '../../components/sheets/useSheetState';
import { TextButton } from '../../components/TextButton';
import { spacing } from '../../config/theme';
import type { RatedAsset } from '../../database/assets';
import { useActiveEvents } from '../../hooks/account';
import { useAssetAssessments } from '../../hooks/assessments';
import { useAssessors, useAssignAssets } from '../../hooks/assignments';
import { AssessorSheet } from './AssessorSheet';

/** Proposes the assessor and the event of the asset's last assessment. */
export function ReassessmentCard({ asset }: { asset: RatedAsset }): ReactNode {
  const { t } = useTranslation();
  const lastAssessment = useAssetAssessments(asset.id).data?.find(
    ({ voidedAt }) => voidedAt === null,
  );
  const lastAssessor = useAssessors().find(
    ({ id }) => id === lastAssessment?.assessorId,
  );
  const activeEvents = useActiveEvents();
  const event =
    activeEvents.find(({ id }) => id === lastAssessment?.eventId) ??
    activeEvents[0];
  const assignAssets = useAssignAssets();
  const sheet = useSheetState();

  function assignAsset(eventId: string, assessor: User | null): void {
    assignAssets.mutate({ eventId, assetIds: [asset.id], assessor });
  }

  return (
    <Card style={styles.card}>
      <AssetRow asset={asset} origin={null} />
      {event && (
        <>
          {lastAssessor && (
            <Button
              variant="secondary"
              label={t('reassessment.assignTo', {
                name: lastAssessor.displayName,
              })}
              isBusy={assignAssets.isPending}
              onPress={() => assignAsset(event.id, lastAssessor)}
            />
          )}
          <TextButton
            label={t(
              lastAssessor
                ? 'reassessment.chooseOther'
                : 'assignments.chooseAssessor',
            )}
            onPress={sheet.openSheet}
          />
          <AssessorSheet
            state={sheet}
            eventId={event.id}
            canWithdraw={false}
            onSelect={assessor => assignAsset(event.id, assessor)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
});
