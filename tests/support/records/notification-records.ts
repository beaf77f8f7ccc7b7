import type { User, UserNotification } from '@standfast/domain';
import type { Database } from '../../../src/backend/database/database';

/** Defaults to an unread red rating with no task. Returns its id, and sends no push. */
export async function insertNotification(
  database: Database,
  user: Pick<User, 'id' | 'contractorId'>,
  overrides: Partial<Omit<UserNotification, 'changeSequence'>> = {},
): Promise<string> {
  const { id } = await database
    .insertInto('notifications')
    .values({
      userId: user.id,
      contractorId: user.contractorId,
      kind: 'redRating',
      title: 'Karama Health Clinic rated unsafe',
      body: 'Urgent task T-0001 is ready to allocate.',
      createdAt: new Date().toISOString(),
      ...overrides,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
