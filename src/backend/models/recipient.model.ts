import type { Role, Task, TaskActor } from '@standfast/domain';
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

/** Returns the active users who have one of `roles`. */
export function listRecipientsByRole(
  database: Database,
  roles: Role[],
): Promise<TaskActor[]> {
  return database
    .selectFrom('users')
    .select(['id', 'role', 'contractorId'])
    .where('active', '=', true)
    .where('role', 'in', roles)
    .orderBy('id')
    .execute();
}
