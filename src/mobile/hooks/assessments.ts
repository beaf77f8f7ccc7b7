import type {
  AssessmentType,
  Asset,
  VoidInput,
  VoidResult,
} from '@standfast/domain';
import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  listAssessmentDrafts,
  type DraftSummary,
} from '../database/assessment-drafts';
import type { AssessmentFilter } from '../database/assessment-filter';
import {
  countAssessments,
  listAssessments,
  listAssessorIds,
  listAssetAssessments,
  type AssessmentCounts,
  type AssessmentEntry,
  type ListedAssessment,
} from '../database/assessments';
import {
  previewVoid,
  voidAssessment,
  type VoidPreview,
} from '../services/assessments/void-assessment';
import { useTerritoryCalendar } from './account';
import { useFormAction } from './actions';
import { useLocalPages, useLocalQuery } from './local-queries';

export function useAssetAssessments(
  assetId: string,
): UseQueryResult<AssessmentEntry[]> {
  return useLocalQuery(['assetAssessments', assetId], ({ database, userId }) =>
    listAssetAssessments(database, assetId, userId),
  );
}

export function useAssessment(
  assetId: string,
  assessmentId: string,
): UseQueryResult<AssessmentEntry | null> {
  return useLocalQuery(
    ['assessment', assessmentId],
    async ({ database, userId }) => {
      const assessments = await listAssetAssessments(database, assetId, userId);
      return (
        assessments.find(assessment => assessment.id === assessmentId) ?? null
      );
    },
  );
}

export function useAssessmentPages(
  filter: AssessmentFilter,
): UseInfiniteQueryResult<ListedAssessment[]> {
  const { utcOffsetMinutes } = useTerritoryCalendar();
  return useLocalPages(
    ['assessmentPages', filter, utcOffsetMinutes],
    ({ database, userId }, range) =>
      listAssessments(database, { filter, userId, utcOffsetMinutes }, range),
  );
}

export function useAssessmentCounts(
  filter: AssessmentFilter,
): UseQueryResult<AssessmentCounts> {
  const { utcOffsetMinutes } = useTerritoryCalendar();
  return useLocalQuery(
    ['assessmentCounts', filter, utcOffsetMinutes],
    ({ database, userId }) =>
      countAssessments(database, { filter, userId, utcOffsetMinutes }),
    { placeholderData: keepPreviousData },
  );
}

export function useAssessorIds(
  eventId: string | undefined,
): UseQueryResult<string[]> {
  return useLocalQuery(['assessorIds', eventId], ({ database, userId }) =>
    listAssessorIds(database, { filter: { eventId }, userId }),
  );
}

export function useVoidPreview(
  asset: Asset,
  assessmentId: string,
): UseQueryResult<VoidPreview> {
  return useLocalQuery(
    ['voidPreview', asset, assessmentId],
    session => previewVoid(session, asset, assessmentId),
    { placeholderData: keepPreviousData },
  );
}

export function useVoidAssessment(
  assessmentId: string,
): UseMutationResult<VoidResult, Error, VoidInput> {
  return useFormAction((session, input) =>
    voidAssessment(session, assessmentId, input),
  );
}

export function useAssessmentDrafts(): UseQueryResult<DraftSummary[]> {
  return useLocalQuery(['drafts'], ({ database }) =>
    listAssessmentDrafts(database),
  );
}

export function useDraftTypes(assetId: string): AssessmentType[] {
  const { data: drafts = [] } = useAssessmentDrafts();
  return drafts
    .filter(({ draft }) => draft.assetId === assetId)
    .map(({ draft }) => draft.type);
}

export function useHasDraft(assetId: string): boolean {
  return useDraftTypes(assetId).length > 0;
}
