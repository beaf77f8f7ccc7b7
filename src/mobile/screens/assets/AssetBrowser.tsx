import { sumRatingCounts } from '@standfast/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetFilterChips } from '../../components/assets/AssetFilterChips';
import { AssetRow } from '../../components/assets/AssetRow';
import { Chip } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { hasCriteria } from '../../components/has-criteria';
import { IconButton } from '../../components/IconButton';
import { FilterBar } from '../../components/layout/FilterBar';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { LocationNotice } from '../../components/LocationNotice';
import { SyncNotice } from '../../components/SyncNotice';
import { useHasPermission } from '../../hooks/account';
import {
  useAssetPages,
  useRatingCounts,
  type AssetCriteria,
} from '../../hooks/assets';
import { useLocationRequest, useRecentFix } from '../../hooks/location';
import { formatCount } from '../../locales/formatters';
import { useAppNavigation } from '../../navigation/routes';
import { NoAssets, NoAssetsLeft, NoMatches } from './AssetEmptyStates';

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
  // These two define the list, so no chip shows them and clearing the filters keeps them.
  const { assetIds, recoveryStage, ...filters } = criteria;
  const isFiltered = hasCriteria(criteria);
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
        <NoMatches onClear={() => setCriteria({ assetIds, recoveryStage })} />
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
            ? t(isFiltered ? 'assets.foundCount' : 'assets.registerCount', {
                total: formatCount(sumRatingCounts(counts)),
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
          label={t(isWaitingForFix ? 'assets.locating' : 'assets.nearest')}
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
        // Remounting scrolls back to the top.
        key={JSON.stringify([criteria, isNearestFirst])}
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
