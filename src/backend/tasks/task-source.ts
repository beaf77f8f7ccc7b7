import type { Assessment, TaskInput } from '@standfast/domain';
import { ApiError } from '../api-error';
import type { Transaction } from '../database/transaction';
import { findAssessment } from '../models/assessment.model';
import { findActionTask } from '../models/task.model';

export function assertNotVoided(
  { voidedAt }: Assessment,
  fieldName: string,
): void {
  if (voidedAt !== null) {
    throw ApiError.fromFields('assessment_voided', {
      [fieldName]: `the assessment was voided at ${voidedAt}`,
    });
  }
}

async function assertActionHasNoTask(
  transaction: Transaction,
  { id, recommendedActions }: Assessment,
  actionIndex: number,
): Promise<void> {
  if (actionIndex >= recommendedActions.length) {
    throw ApiError.fromFields('invalid_input', {
      sourceActionIndex: `must be less than ${recommendedActions.length}, received ${actionIndex}`,
    });
  }
  const task = await findActionTask(transaction, id, actionIndex);
  if (task) {
    throw ApiError.fromFields('action_has_task', {
      sourceActionIndex: `action ${actionIndex} already has task ${task.code}`,
    });
  }
}

/** The caller holds the asset's lock, which excludes a parallel void or conversion. */
export async function assertValidTaskSource(
  transaction: Transaction,
  { assetId, sourceAssessmentId, sourceActionIndex }: TaskInput,
): Promise<void> {
  if (sourceAssessmentId === null) {
    if (sourceActionIndex !== null) {
      throw ApiError.fromFields('invalid_input', {
        sourceAssessmentId: 'is required when sourceActionIndex is set',
      });
    }
    return;
  }

  const assessment = await findAssessment(transaction, sourceAssessmentId);
  if (assessment?.assetId !== assetId) {
    throw ApiError.fromFields('invalid_input', {
      sourceAssessmentId: `must be an assessment of asset ${assetId}`,
    });
  }
  assertNotVoided(assessment, 'sourceAssessmentId');
  if (sourceActionIndex !== null) {
    await assertActionHasNoTask(transaction, assessment, sourceActionIndex);
  }
}
