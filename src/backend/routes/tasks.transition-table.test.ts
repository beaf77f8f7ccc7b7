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

const MANAGERS: Role[] = ['admin', 'coordinator'];
const LEAD: Role[] = ['contractorLead'];
const FIRM: Role[] = ['contractorLead', 'tradeStaff'];

/** The permitted roles by `fromStatus` and `toStatus`, independent of TASK_TRANSITIONS. */
const EXPECTED_ROLES: Record<
  TaskStatus,
  Partial<Record<TaskStatus, Role[]>>
> = {
  draft: { allocated: MANAGERS, cancelled: MANAGERS },
  allocated: {
    accepted: LEAD,
    declined: LEAD,
    draft: MANAGERS,
    cancelled: MANAGERS,
  },
  accepted: { inProgress: FIRM, draft: MANAGERS, cancelled: MANAGERS },
  inProgress: { completed: FIRM, draft: MANAGERS, cancelled: MANAGERS },
  completed: { verified: MANAGERS, inProgress: MANAGERS, cancelled: MANAGERS },
  verified: {},
  declined: { allocated: MANAGERS, cancelled: MANAGERS },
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

        const isInvisible = FIRM.includes(role) && task.contractorId === null;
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
