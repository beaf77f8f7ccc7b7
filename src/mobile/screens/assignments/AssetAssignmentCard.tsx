import type { Asset } from '@standfast/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSheetState } from '../../components/sheets/useSheetState';
import { useAccount } from '../../contexts/AccountContext';
import {
  useEvent,
  useHasPermission,
  useTerritoryCalendar,
} from '../../hooks/account';
import { useAssignAssets, useOpenAssignments } from '../../hooks/assignments';
import { useUserName } from '../../hooks/local-queries';
import { formatTimestamp, joinDetails } from '../../locales/formatters';
import { AssessorSheet } from './AssessorSheet';

/** Names who is to assess the asset next, and lets a coordinator change that. */
export function AssetAssignmentCard({ asset }: { asset: Asset }): ReactNode {
  const { t } = useTranslation();
  const calendar = useTerritoryCalendar();
  const { user, selectedEvent } = useAccount();
  const canAssign = useHasPermission('manageAssignments');
  const [assignment] = useOpenAssignments(asset.id);
  const event = useEvent(assignment?.eventId) ?? selectedEvent;
  const name = useUserName(assignment?.assessorId ?? null);
  const assignAssets = useAssignAssets();
  const sheet = useSheetState();

  function getTitle(): string {
    if (!assignment) {
      return t('assignments.assignAssessor');
    }
    return assignment.assessorId === user.id
      ? t('assignments.assignedToYou')
      : t('assignments.assignedTo', { name });
  }

  if (
    event?.status !== 'active' ||
    asset.archived ||
    !(assignment || canAssign)
  ) {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          title={getTitle()}
          subtitle={joinDetails(
            event.name,
            assignment && formatTimestamp(t, assignment.assignedAt, calendar),
          )}
          leading={
            <IconTile
              icon="clipboard-account-outline"
              tone={assignment ? 'violet' : 'grey'}
            />
          }
          onPress={canAssign ? sheet.openSheet : undefined}
        />
      </ListCard>
      <AssessorSheet
        state={sheet}
        eventId={event.id}
        canWithdraw={assignment !== undefined}
        onSelect={assessor =>
          assignAssets.mutate({
            eventId: event.id,
            assetIds: [asset.id],
            assessor,
          })
        }
      />
    </>
  );
}
