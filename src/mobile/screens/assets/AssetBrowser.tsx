import { sumRatingCounts } from '@standfast/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NoAssets,
  NoAssetsLeft,
  NoMatchingAssets,
} from '../../components/assets/AssetEmptyStates';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { AssetRow } from '../../components/assets/AssetRow';
import { FilterBar } from '../../components/filters/FilterBar';
import { hasCriteria } from '../../components/filters/has-criteria';
import { SearchField } from '../../components/filters/SearchField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LocationNotice } from '../../components/LocationNotice';
import { Chip } from '../../components/selection/Chip';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { useHasPermission } from '../../hooks/account';
import {
  useAssetPages,
  useRatingCounts,
  type AssetCriteria,
} from '../../hooks/assets';
import { useLocationRequest, useRecentFix } from '../../hooks/location';
import { useAppNavigation } from '../../navigation/routes';

interface AssetBrowserProps {
  exit: 'back' | 'none';
  title?: string;
  initialCriteria?: AssetCriteria;
  isInitiallyNearestFirst?: boolean;
  notice?: ReactNode;
  /** Makes the list a picker. */
  onPick?: (assetId: string) => void;
}

export function AssetBrowser({
  exit,
  title,
  initialCriteria = {},
  isInitiallyNearestFirst = false,
  notice,
  onPick,
}: AssetBrowserProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManageAssets = useHasPermission('manageAssets');
  const [criteria, setCriteria] = useState(initialCriteria);
  const [isNearestFirst, setIsNearestFirst] = useState(isInitiallyNearestFirst);
  const locationRequest = useLocationRequest();
  const recentFix = useRecentFix();
  const origin = isNearestFirst ? recentFix : null;
  const assetsQuery = useAssetPages(criteria, origin);
  const { data: counts } = useRatingCounts(criteria);
  // `assetIds` and `recoveryStage` define the list: they have no chip, and clearing the filters keeps them.
  const { assetIds, recoveryStage, ...filters } = criteria;
  const isFiltered = hasCriteria(criteria);
  const nearestLabel = t(
    criteria.assessorId === undefined
      ? 'assets.nearest'
      : 'assets.criticalThenNearest',
  );
  const isWaitingForFix =
    isNearestFirst && !origin && locationRequest.status === 'locating';

  function toggleNearestFirst(): void {
    if (!isNearestFirst) {
      locationRequest.requestFix();
    }
    setIsNearestFirst(!isNearestFirst);
  }

  function renderEmptyState(): ReactElement {
    if (hasCriteria(filters)) {
      return (
        <NoMatchingAssets
          onClear={() => setCriteria({ assetIds, recoveryStage })}
        />
      );
    }
    return assetIds || recoveryStage ? <NoAssetsLeft /> : <NoAssets />;
  }

  return (
    <Screen>
      <ScreenHeader
        exit={exit}
        title={title ?? t(onPick ? 'assets.choose' : 'tabs.Assets')}
        subtitle={
          counts
            ? t(isFiltered ? 'common.foundCount' : 'assets.registerCount', {
                count: sumRatingCounts(counts),
              })
            : t('common.loading')
        }
        trailing={
          canManageAssets &&
          !onPick && (
            <IconButton
              icon="plus"
              label={t('assets.add')}
              onPress={() => navigation.navigate('AssetForm', {})}
            />
          )
        }
      >
        <SearchField
          label={t('assets.search')}
          value={criteria.searchText ?? ''}
          onChange={searchText => setCriteria({ ...criteria, searchText })}
        />
      </ScreenHeader>
      <FilterBar>
        <Chip
          role="checkbox"
          icon="near-me"
          label={isWaitingForFix ? t('assets.locating') : nearestLabel}
          isSelected={isNearestFirst}
          onPress={toggleNearestFirst}
        />
        <AssetFilterChips criteria={criteria} onChange={setCriteria} />
        {canManageAssets && (
          <Chip
            role="checkbox"
            icon="archive-outline"
            label={t('assets.archived')}
            isSelected={criteria.isArchived ?? false}
            onPress={() =>
              setCriteria({ ...criteria, isArchived: !criteria.isArchived })
            }
          />
        )}
      </FilterBar>
      <PagedList
        filter={{ criteria, isNearestFirst }}
        query={assetsQuery}
        renderRow={asset => (
          <AssetRow
            asset={asset}
            origin={origin}
            onPress={onPick && (() => onPick(asset.id))}
          />
        )}
        notices={
          <>
            {notice}
            <SyncNotice concern="staleRatings" />
            {isNearestFirst && !origin && (
              <LocationNotice
                request={locationRequest}
                message={t('assets.sortedByName')}
              />
            )}
          </>
        }
        emptyState={renderEmptyState()}
      />
    </Screen>
  );
}
