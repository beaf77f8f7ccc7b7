import type { Assessment, TaskInput } from '@standfast/domain';
import { ApiError, requireRecord } from '../api-error';
import { runInTransaction, type Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import {
  findActionTask,
  findAssessment,
  lockAssessment,
  updateAssessment,
} from '../models/assessment.model';

function assertNotVoided({ voidedAt }: Assessment, fieldName: string): void {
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

/** Records that the remaining recommended actions need no task. A repeat changes nothing. */
export function markAssessmentReviewed(
  { database, clock }: Dependencies,
  id: string,
): Promise<Assessment> {
  return runInTransaction(database, async transaction => {
    const [storedAssessment] = await lockAssessment(transaction, id);
    const assessment = requireRecord(storedAssessment);
    if (assessment.reviewedAt !== null) {
      return assessment;
    }
    assertNotVoided(assessment, 'id');
    return updateAssessment(transaction, id, {
      reviewedAt: clock.now().toISOString(),
    });
  });
}
