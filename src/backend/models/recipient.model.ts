import type { Task } from '@standfast/domain';
import type { Database } from '../database/database';

export type RecipientGroup = 'coordinators' | 'leads' | 'assignee';

/** Returns each active user in any of `groups` once. */
export async function listRecipientIds(
  database: Database,
  groups: RecipientGroup[],
  { contractorId, assigneeId }: Pick<Task, 'contractorId' | 'assigneeId'>,
): Promise<string[]> {
  const users = await database
    .selectFrom('users')
    .select('id')
    .where('active', '=', true)
    .where(builder => {
      const conditions = {
        coordinators: builder('role', '=', 'coordinator'),
        leads: builder.and({ role: 'contractorLead', contractorId }),
        assignee: builder('id', '=', assigneeId),
      };
      return builder.or(groups.map(group => conditions[group]));
    })
    .orderBy('id')
    .execute();
  return users.map(user => user.id);
}
