import {
  ROLES,
  TASK_STATUSES,
  type Role,
  type TaskStatus,
} from '@standfast/domain';
import { describe, expect } from 'vitest';
import {
  fetchHistory,
  fetchTask,
  postTaskPhoto,
  postTransition,
} from '../../../tests/support/api/task-requests';
import { it } from '../../../tests/support/fixtures/task-fixtures';

const MANAGER_ROLES: Role[] = ['admin', 'coordinator'];
const LEAD_ROLES: Role[] = ['contractorLead'];
const CONTRACTOR_ROLES: Role[] = ['contractorLead', 'tradeStaff'];

/** The permitted roles by `fromStatus` and `toStatus`, independent of TASK_TRANSITIONS. */
const EXPECTED_ROLES: Record<
  TaskStatus,
  Partial<Record<TaskStatus, Role[]>>
> = {
  draft: { allocated: MANAGER_ROLES, cancelled: MANAGER_ROLES },
  allocated: {
    accepted: LEAD_ROLES,
    declined: LEAD_ROLES,
    draft: MANAGER_ROLES,
    cancelled: MANAGER_ROLES,
  },
  accepted: {
    inProgress: CONTRACTOR_ROLES,
    draft: MANAGER_ROLES,
    cancelled: MANAGER_ROLES,
  },
  inProgress: {
    completed: CONTRACTOR_ROLES,
    draft: MANAGER_ROLES,
    cancelled: MANAGER_ROLES,
  },
  completed: {
    verified: MANAGER_ROLES,
    inProgress: MANAGER_ROLES,
    cancelled: MANAGER_ROLES,
  },
  verified: {},
  declined: { allocated: MANAGER_ROLES, cancelled: MANAGER_ROLES },
  cancelled: {},
};

function getExpectedResult(
  role: Role,
  fromStatus: TaskStatus,
  toStatus: TaskStatus,
) {
  const permittedRoles = EXPECTED_ROLES[fromStatus][toStatus];
  return permittedRoles?.includes(role)
    ? { httpStatus: 200, taskStatus: toStatus, updateCount: 1 }
    : {
        httpStatus: permittedRoles ? 403 : 422,
        taskStatus: fromStatus,
        updateCount: 0,
      };
}

describe.for(ROLES)('POST /tasks/:id/transition as %s', role => {
  it.for(TASK_STATUSES)(
    'applies exactly the permitted transitions from %s',
    async (
      fromStatus,
      {
        admin,
        coordinator,
        assessor,
        contractorLead,
        tradeStaff,
        insertFirmTask,
      },
    ) => {
      const client = {
        admin,
        coordinator,
        assessor,
        contractorLead,
        tradeStaff,
      }[role];
      const fields = {
        contractorId: tradeStaff.user.contractorId,
        text: 'No crew available',
      };

      for (const toStatus of TASK_STATUSES) {
        const task = await insertFirmTask(fromStatus);
        if (toStatus === 'completed') {
          await postTaskPhoto(tradeStaff, task);
        }

        const response = await postTransition(client, task, toStatus, fields);

        const isInvisible =
          CONTRACTOR_ROLES.includes(role) && task.contractorId === null;
        expect(
          {
            httpStatus: response.status,
            taskStatus: (await fetchTask(admin, task)).status,
            updateCount: (await fetchHistory(admin, task)).taskUpdates.length,
          },
          toStatus,
        ).toEqual({
          ...getExpectedResult(role, fromStatus, toStatus),
          ...(isInvisible && { httpStatus: 404 }),
        });
      }
    },
  );
});
