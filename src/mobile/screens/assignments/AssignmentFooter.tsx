import { MAX_ASSIGNED_ASSET_COUNT } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { TitleRow } from '../../components/layout/TitleRow';
import { useSheetState } from '../../components/sheets/useSheetState';
import { TextButton } from '../../components/TextButton';
import { useAssignAssets } from '../../hooks/assignments';
import { AssessorSheet } from './AssessorSheet';

interface AssignmentFooterProps {
  eventId: string;
  canWithdraw: boolean;
  matchingIds: string[];
  selectedIds: string[];
  onSelectionChange: (assetIds: string[]) => void;
}

export function AssignmentFooter({
  eventId,
  canWithdraw,
  matchingIds,
  selectedIds,
  onSelectionChange,
}: AssignmentFooterProps): ReactNode {
  const { t } = useTranslation();
  const assignAssets = useAssignAssets();
  const sheet = useSheetState();
  const count = selectedIds.length;
  const isOverLimit = count > MAX_ASSIGNED_ASSET_COUNT;
  const combinedIds = [...new Set([...selectedIds, ...matchingIds])];

  function clearSelection(): void {
    onSelectionChange([]);
  }

  return (
    <ScreenFooter>
      <TitleRow variant="label" title={t('assignments.selected', { count })}>
        {count > 0 && (
          <TextButton label={t('common.clear')} onPress={clearSelection} />
        )}
        {combinedIds.length > count && (
          <TextButton
            label={t('assignments.selectAll', { count: matchingIds.length })}
            onPress={() => onSelectionChange(combinedIds)}
          />
        )}
      </TitleRow>
      <Button
        label={
          isOverLimit
            ? t('assignments.overLimit', { maximum: MAX_ASSIGNED_ASSET_COUNT })
            : t('assignments.assign', { count })
        }
        isDisabled={count === 0 || isOverLimit}
        isBusy={assignAssets.isPending}
        onPress={sheet.openSheet}
      />
      <AssessorSheet
        state={sheet}
        eventId={eventId}
        canWithdraw={canWithdraw}
        onSelect={assessor =>
          assignAssets.mutate(
            { eventId, assetIds: selectedIds, assessor },
            { onSuccess: clearSelection },
          )
        }
      />
    </ScreenFooter>
  );
}
