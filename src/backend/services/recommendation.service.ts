import type { Assessment } from '@standfast/domain';
import { requireRecord } from '../api-error';
import { runInTransaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { lockAssessment, updateAssessment } from '../models/assessment.model';
import { assertNotVoided } from '../tasks/task-source';

/** Records that the remaining recommended actions need no task. A repeat changes nothing. */
export function markAssessmentReviewed(
  { database, clock }: Dependencies,
  id: string,
): Promise<Assessment> {
  return runInTransaction(database, async transaction => {
    const assessment = requireRecord(await lockAssessment(transaction, id));
    if (assessment.reviewedAt !== null) {
      return assessment;
    }
    assertNotVoided(assessment, 'id');
    return updateAssessment(transaction, id, {
      reviewedAt: clock.now().toISOString(),
    });
  });
}
