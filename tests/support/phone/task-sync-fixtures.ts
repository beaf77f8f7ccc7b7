import { insertTask, insertUser } from '../records';
import { it as syncIt } from './sync-fixtures';

export const it = syncIt
  .extend('lead', ({ database }) =>
    insertUser(database, { role: 'contractorLead' }),
  )
  /** Allocated to the firm of `lead`. */
  .extend('allocatedTask', ({ database, lead }) =>
    insertTask(database, {
      status: 'allocated',
      contractorId: lead.contractorId,
    }),
  )
  .extend(
    'phones',
    async ({ openPhone, lead, coordinator, allocatedTask }) => ({
      leadPhone: await openPhone(lead),
      coordinatorPhone: await openPhone(coordinator.user),
      taskId: allocatedTask.id,
    }),
  )
  .extend('listServerUpdates', ({ database }) => {
    return () =>
      database
        .selectFrom('taskUpdates')
        .selectAll()
        .orderBy('changeSequence')
        .execute();
  });
