import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildAssetHistory,
  type HistoryEntry,
} from '../services/assets/asset-history';
import { useTerritoryCalendar } from './account';
import { useAssetAssessments } from './assessments';
import { useTaskPages } from './tasks';

const MAX_REPAIR_COUNT = 200;

type AssetHistoryQuery = Pick<UseQueryResult, 'isError' | 'refetch'> & {
  data: HistoryEntry[] | undefined;
};

export function useAssetHistory(assetId: string): AssetHistoryQuery {
  const { utcOffsetMinutes } = useTerritoryCalendar();
  const { data: assessments, isError, refetch } = useAssetAssessments(assetId);
  const { data: tasks = [] } = useTaskPages(
    { assetId, statuses: ['verified'] },
    MAX_REPAIR_COUNT,
  );
  return {
    data:
      assessments && buildAssetHistory(assessments, tasks, utcOffsetMinutes),
    isError,
    refetch,
  };
}
