import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NoAssets,
  NoMatchingAssets,
} from '../../components/assets/AssetEmptyStates';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { AssetRow } from '../../components/assets/AssetRow';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/filters/FilterBar';
import { hasCriteria } from '../../components/filters/has-criteria';
import { SearchField } from '../../components/filters/SearchField';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Pill } from '../../components/Pill';
import { Chip } from '../../components/selection/Chip';
import { toggleValue } from '../../components/selection/toggle-value';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useEvent } from '../../hooks/account';
import {
  useAssetPages,
  useAssetPins,
  type AssetCriteria,
} from '../../hooks/assets';
import { useOpenAssignments } from '../../hooks/assignments';
import { useUserName } from '../../hooks/local-queries';
import type { ScreenProps } from '../../navigation/routes';
import { AssignmentFooter } from './AssignmentFooter';

function AssessorPill({
  assetId,
  eventId,
}: {
  assetId: string;
  eventId: string;
}): ReactNode {
  const assignment = useOpenAssignments(assetId).find(
    candidate => candidate.eventId === eventId,
  );
  const name = useUserName(assignment?.assessorId ?? null);
  return name !== '' && <Pill tone="violet" icon="account" label={name} />;
}

export function AssetAssignmentScreen({
  route,
}: ScreenProps<'AssetAssignment'>): ReactNode {
  const { t } = useTranslation();
  const { eventId } = route.params;
  const event = useEvent(eventId);
  const [criteria, setCriteria] = useState<AssetCriteria>({
    eventId,
    ...route.params.criteria,
  });
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const assetsQuery = useAssetPages(criteria, null);
  const { data: matchingAssets = [] } = useAssetPins(criteria);

  function renderEmptyState(): ReactElement {
    if (criteria.isUnassigned && !criteria.searchText) {
      return (
        <EmptyState
          icon="check-all"
          title={t('assignments.allAssigned.title')}
          message={t('assignments.allAssigned.message')}
          action={{
            label: t('common.clearFilters'),
            onPress: () => setCriteria({ eventId }),
          }}
        />
      );
    }
    return hasCriteria(criteria) ? (
      <NoMatchingAssets onClear={() => setCriteria({})} />
    ) : (
      <NoAssets />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('assignments.title')} subtitle={event?.name}>
        <SearchField
          label={t('assets.search')}
          value={criteria.searchText ?? ''}
          onChange={searchText => setCriteria({ ...criteria, searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        {criteria.assessorId === undefined && (
          <Chip
            role="checkbox"
            label={t('assignments.unassigned')}
            isSelected={criteria.isUnassigned ?? false}
            onPress={() =>
              setCriteria({ ...criteria, isUnassigned: !criteria.isUnassigned })
            }
          />
        )}
        <AssetFilterChips
          criteria={criteria}
          onChange={nextCriteria =>
            setCriteria({
              ...nextCriteria,
              isUnassigned:
                nextCriteria.isUnassigned &&
                nextCriteria.assessorId === undefined,
            })
          }
        />
      </FilterBar>
      <PagedList
        filter={criteria}
        query={assetsQuery}
        renderRow={asset => (
          <AssetRow
            asset={asset}
            origin={null}
            selection={{
              isSelected: selectedIds.includes(asset.id),
              onToggle: () =>
                setSelectedIds(toggleValue(selectedIds, asset.id)),
            }}
          >
            <AssessorPill assetId={asset.id} eventId={eventId} />
          </AssetRow>
        )}
        notices={<SyncNotice concern="onlineWrite" />}
        emptyState={renderEmptyState()}
      />
      <AssignmentFooter
        eventId={eventId}
        canWithdraw={!criteria.isUnassigned}
        matchingIds={matchingAssets.map(({ id }) => id)}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
      />
    </Screen>
  );
}
