import { randomUUID } from 'node:crypto';
import {
  addDays,
  MAX_NAME_LENGTH,
  type Assessment,
  type Asset,
  type Task,
} from '@standfast/domain';
import type { Transaction } from '../database/transaction';
import type { Dependencies } from '../dependencies';
import { requireOwnRecord } from '../idempotency';
import { insertTaskUpdate } from '../models/task-update.model';
import { insertDraftTask, lockRedRatingDraft } from '../models/task.model';
import type { OutgoingNotification } from '../notifications/notification-delivery';
import { composeTaskNotification } from '../notifications/task-notification';
import { getToday } from '../territory';
import { truncateText } from '../truncate-text';

// Firms read both texts, so neither quotes the assessment.
const DESCRIPTION =
  'This critical asset has been rated red (unsafe). Make the site safe and prevent further damage. Check the current hazards and entry restrictions before you go in.';
const FOLLOW_UP_COMMENT =
  'Another assessment has rated this asset red (unsafe). Check the current hazards and entry restrictions.';

async function createOrCommentOnDraft(
  dependencies: Dependencies,
  transaction: Transaction,
  assessment: Assessment,
  assetName: string,
): Promise<Task> {
  const createdAt = dependencies.clock.now().toISOString();
  const draft = await lockRedRatingDraft(transaction, assessment);
  if (draft) {
    await insertTaskUpdate(transaction, {
      id: randomUUID(),
      taskId: draft.id,
      kind: 'comment',
      text: FOLLOW_UP_COMMENT,
      createdAt,
    });
    return draft;
  }

  return requireOwnRecord(
    await insertDraftTask(transaction, {
      id: randomUUID(),
      assetId: assessment.assetId,
      eventId: assessment.eventId,
      sourceAssessmentId: assessment.id,
      title: truncateText(`Make safe: ${assetName}`, MAX_NAME_LENGTH),
      description: DESCRIPTION,
      priority: 'urgent',
      dueDate: addDays(getToday(dependencies), 1),
      createdAt,
    }),
  );
}

/**
 * Creates the urgent task for a red rating of a critical asset, or comments on it while
 * it is a draft, and returns the coordinators' notification. The caller holds the
 * asset's lock, so parallel calls share one task.
 */
export async function recordRedRating(
  dependencies: Dependencies,
  transaction: Transaction,
  assessment: Assessment,
  { name, latestRating }: Pick<Asset, 'name' | 'latestRating'>,
): Promise<OutgoingNotification> {
  const task = await createOrCommentOnDraft(
    dependencies,
    transaction,
    assessment,
    name,
  );
  return composeTaskNotification(transaction, {
    kind: 'redRating',
    task,
    comment:
      latestRating === 'red'
        ? ''
        : `A later assessment has since rated it ${latestRating}.`,
  });
}
