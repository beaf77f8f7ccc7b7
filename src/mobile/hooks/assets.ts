import {
  getStartOfDate,
  isGreenOlderThanEvent,
  isInEventArea,
  type Asset,
  type DisasterEvent,
  type Position,
  type RatingCounts,
} from '@standfast/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../config/query-client';
import { useAccount } from '../contexts/AccountContext';
import { useSession } from '../contexts/SessionContext';
import type { AssetFilter } from '../database/asset-filter';
import {
  countAssetsByRating,
  findAsset,
  listAssetPins,
  listAssets,
  type AssetPin,
  type RatedAsset,
} from '../database/assets';
import { useActiveEvents, useEvent } from './account';
import { useLocalQuery } from './local-queries';

const DEFAULT_PAGE_SIZE = 40;

/** An `AssetFilter` as the user sets it, with its event by id. */
export type AssetCriteria = Omit<AssetFilter, 'event'> & { eventId?: string };

export function hasCriteria(criteria: AssetCriteria): boolean {
  return Object.values(criteria).flat().some(Boolean);
}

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

export function useAsset(assetId: string): UseQueryResult<Asset | null> {
  return useLocalQuery(['asset', assetId], ({ database }) =>
    findAsset(database, assetId),
  );
}

function flattenPages(data: InfiniteData<RatedAsset[]>): RatedAsset[] {
  return data.pages.flat();
}

/** Sorted by distance from `origin`, or by name when it is null. */
export function useAssetPages(
  criteria: AssetCriteria,
  origin: Position | null,
  pageSize = DEFAULT_PAGE_SIZE,
): UseInfiniteQueryResult<RatedAsset[]> {
  const { database } = useSession();
  const filter = useAssetFilter(criteria);
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, 'assetPages', filter, origin, pageSize],
    queryFn: ({ pageParam }) =>
      listAssets(database, filter, {
        origin,
        offset: pageParam,
        limit: pageSize,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < pageSize ? null : pages.length * pageSize,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useAssetPins(
  criteria: AssetCriteria,
): UseQueryResult<AssetPin[]> {
  const filter = useAssetFilter(criteria);
  return useLocalQuery(
    ['assetPins', filter],
    ({ database }) => listAssetPins(database, filter),
    {
      placeholderData: keepPreviousData,
    },
  );
}

export function useRatingCounts(
  criteria: AssetCriteria,
): UseQueryResult<RatingCounts> {
  const filter = useAssetFilter(criteria);
  return useLocalQuery(
    ['ratingCounts', filter],
    ({ database }) => countAssetsByRating(database, filter),
    {
      placeholderData: keepPreviousData,
    },
  );
}

/** The newest active event that covers the asset and started after its green rating. */
export function useUncheckedEvent(asset: Asset): DisasterEvent | undefined {
  const { territory } = useAccount();
  return useActiveEvents().find(
    event =>
      isInEventArea(asset, event) &&
      isGreenOlderThanEvent(asset, event, territory.utcOffsetMinutes),
  );
}
