import type { UseQueryResult } from '@tanstack/react-query';
import { listDrafts, type DraftSummary } from '../database/assessment-drafts';
import {
  listAssetAssessments,
  type AssessmentEntry,
} from '../database/assessments';
import { useLocalQuery } from './local-queries';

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

export function useDrafts(): UseQueryResult<DraftSummary[]> {
  return useLocalQuery(['drafts'], ({ database }) => listDrafts(database));
}

export function useHasDraft(assetId: string): boolean {
  return (
    useDrafts().data?.some(({ draft }) => draft.assetId === assetId) ?? false
  );
}
