import {
  computeSafetyStatus,
  isSaferRating,
  voidResultSchema,
  type Asset,
  type Hazard,
  type VoidInput,
  type VoidResult,
} from '@standfast/domain';
import { listAssetAssessments } from '../../database/assessments';
import { upsertRecords } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';

export interface VoidPreview {
  /** The asset with the safety status that its other assessments give it. */
  nextAsset: Asset;
  /** Also true when a yellow or red asset becomes unassessed, because its warning disappears. */
  isSafer: boolean;
  removedHazards: Hazard[];
}

export async function previewVoid(
  { database, userId }: SessionResources,
  asset: Asset,
  assessmentId: string,
): Promise<VoidPreview> {
  const assessments = await listAssetAssessments(database, asset.id, userId);
  const status = computeSafetyStatus(
    assessments.filter(
      ({ id, voidedAt, syncStatus }) =>
        id !== assessmentId && voidedAt === null && syncStatus !== 'failed',
    ),
  );
  return {
    nextAsset: { ...asset, ...status },
    isSafer: isSaferRating(status.latestRating ?? 'green', asset.latestRating),
    removedHazards: asset.hazards.filter(
      hazard => !status.hazards.includes(hazard),
    ),
  };
}

/** Stores the asset with the assessment, so that its new rating does not wait for the next pull. */
export async function voidAssessment(
  session: SessionResources,
  assessmentId: string,
  input: VoidInput,
): Promise<VoidResult> {
  const result = await session.apiClient.requestJson(
    { method: 'POST', url: `/assessments/${assessmentId}/void`, data: input },
    voidResultSchema,
  );
  await session.database.transaction().execute(async transaction => {
    await upsertRecords(transaction, 'assessments', [result.assessment]);
    await upsertRecords(transaction, 'assets', [result.asset]);
  });
  session.notifyDataChange();
  return result;
}
