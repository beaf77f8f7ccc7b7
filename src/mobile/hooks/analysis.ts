import { useIsFocused } from '@react-navigation/native';
import type { DisasterEvent, EventAnalysis } from '@standfast/domain';
import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { LOCAL_QUERY_KEY } from '../config/query-client';
import { useSession } from '../contexts/SessionContext';
import { findAnalysis } from '../database/analyses';
import {
  listGroupAssetIds,
  type AssetGroup,
} from '../services/analysis/asset-groups';
import { downloadAnalysis } from '../services/analysis/download-analysis';
import { useTerritoryCalendar } from './account';
import { useAction } from './actions';
import { useLocalQuery } from './local-queries';
import { useSyncState } from './sync';

const STORED_ANALYSIS_KEY = 'analysis';

/** The data is null until the first download for the event. */
export function useStoredAnalysis(
  eventId: string,
): UseQueryResult<EventAnalysis | null> {
  return useLocalQuery([STORED_ANALYSIS_KEY, eventId], ({ database }) =>
    findAnalysis(database, eventId),
  );
}

/**
 * Replaces the stored analysis on mount, and after every sync while the screen is
 * focused. The lists behind the figures read the replica, so both must be equally recent.
 */
export function useAnalysisDownload(
  eventId: string,
): UseQueryResult<EventAnalysis> {
  const session = useSession();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const lastSyncedAt = useSyncState(state => state.lastSyncedAt);

  useEffect(() => {
    void session.syncEngine.requestSync();
  }, [session, eventId]);

  return useQuery({
    queryKey: ['analysisDownload', eventId, lastSyncedAt],
    async queryFn() {
      const analysis = await downloadAnalysis(session, eventId);
      queryClient.setQueryData(
        [LOCAL_QUERY_KEY, STORED_ANALYSIS_KEY, eventId],
        analysis,
      );
      return analysis;
    },
    enabled: isFocused,
  });
}

export function useListGroupAssetIds(
  event: DisasterEvent,
): UseMutationResult<string[], Error, AssetGroup> {
  const { utcOffsetMinutes } = useTerritoryCalendar();
  return useAction(({ database }, group: AssetGroup) =>
    listGroupAssetIds({ database, event, utcOffsetMinutes }, group),
  );
}
