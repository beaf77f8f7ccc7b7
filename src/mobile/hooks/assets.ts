import {
  findEventSinceGreen,
  getStartOfDate,
  sumRatingCounts,
  type Asset,
  type DisplayRating,
  type Position,
  type RatingCounts,
} from '@standfast/domain';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../contexts/AccountContext';
import type { AssetFilter } from '../database/asset-filter';
import {
  countAssetsByRating,
  findAsset,
  listAssetPins,
  listAssets,
  listWorkEventIds,
  type AssetPin,
  type RatedAsset,
} from '../database/assets';
import { useEvent } from './account';
import { useLocalPages, useLocalQuery } from './local-queries';

/** An `AssetFilter` as the user sets it, with its event by id. */
export type AssetCriteria = Omit<AssetFilter, 'event'> & { eventId?: string };

function useAssetFilter({ eventId, ...filter }: AssetCriteria): AssetFilter {
  const { territory } = useAccount();
  const event = useEvent(eventId);
  return {
    ...filter,
    event: event && {
      id: event.id,
      areaCircle: event.areaCircle,
      startedAt: getStartOfDate(event.startDate, territory.utcOffsetMinutes),
    },
  };
}

export function useAsset(
  assetId: string,
): UseQueryResult<DisplayedAsset | null> {
  return useLocalQuery(['asset', assetId], async ({ database }) => {
    const asset = await findAsset(database, assetId);
    return (
      asset && {
        ...asset,
        workEventIds: await listWorkEventIds(database, assetId),
      }
    );
  });
}

/** Sorted by distance from `origin`, or by name when it is null. */
export function useAssetPages(
  criteria: AssetCriteria,
  origin: Position | null,
  pageSize?: number,
): UseInfiniteQueryResult<RatedAsset[]> {
  const filter = useAssetFilter(criteria);
  return useLocalPages(
    ['assetPages', filter, origin],
    ({ database }, range) => listAssets(database, filter, { origin, ...range }),
    pageSize,
  );
}

export function useAssetPins(
  criteria: AssetCriteria,
): UseQueryResult<AssetPin[]> {
  const filter = useAssetFilter(criteria);
  return useLocalQuery(
    ['assetPins', filter],
    ({ database }) => listAssetPins(database, filter),
    { placeholderData: keepPreviousData },
  );
}

export function useRatingCounts(
  criteria: AssetCriteria,
): UseQueryResult<RatingCounts> {
  const filter = useAssetFilter(criteria);
  return useLocalQuery(
    ['ratingCounts', filter],
    ({ database }) => countAssetsByRating(database, filter),
    { placeholderData: keepPreviousData },
  );
}

/** Zero while loading. */
export function useAssetCount(criteria: AssetCriteria): number {
  const { data: counts } = useRatingCounts(criteria);
  return counts ? sumRatingCounts(counts) : 0;
}

export interface DisplayedAsset extends Asset {
  /** Present on an asset from a filtered list. */
  rating?: DisplayRating;
  workEventIds?: string[];
}

export interface CurrentRating {
  rating: DisplayRating;
  label: string;
  /** True for a green that is older than an active event covering the asset. It shows as grey. */
  isOutdated: boolean;
}

export function useCurrentRating(asset: DisplayedAsset): CurrentRating {
  const { t } = useTranslation();
  const { events, territory } = useAccount();
  const newerEvent = findEventSinceGreen(
    asset,
    events,
    territory.utcOffsetMinutes,
  );
  if (newerEvent) {
    return {
      rating: 'unassessed',
      label: t('assets.notCheckedSince', { eventName: newerEvent.name }),
      isOutdated: true,
    };
  }
  const rating = asset.rating ?? asset.latestRating ?? 'unassessed';
  // A green asset keeps the restrictions that had not synced to its assessor's phone.
  if (rating === 'green' && asset.restrictions !== '') {
    return {
      rating: 'yellow',
      label: t('assets.restrictionsApply'),
      isOutdated: false,
    };
  }
  return { rating, label: t(`ratings.${rating}.label`), isOutdated: false };
}
