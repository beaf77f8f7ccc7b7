import { randomUUID } from 'node:crypto';
import type { Role } from '@standfast/domain';
import { TEST_PASSWORD } from '../records/core-records';
import {
  createAcceptanceRequest,
  createAssessmentRequest,
  createAssetRequest,
  createAssigneeRequest,
  createAssignmentRequest,
  createBulkAllocationRequest,
  createContractorRequest,
  createEventRequest,
  createLessonRequest,
  createRefreshTokenRequest,
  createScheduleRequest,
  createTaskRequest,
  createTaskUpdateRequest,
  createTransitionRequest,
  createUserRequest,
  createVoidRequest,
} from './write-request-factories';
import type { RequestFactory, WriteRoute } from './write-requests';

/** An edit ignores these fields. */
const CREATE_ONLY_FIELD_NAMES = [
  'id',
  'assetId',
  'eventId',
  'externalId',
  'sourceAssessmentId',
  'sourceActionIndex',
];

/** The route that creates a record, and the one that edits it with the same values. */
function listRecordRoutes(
  path: string,
  role: Role,
  createRequest: RequestFactory,
): WriteRoute[] {
  const createEditRequest: RequestFactory = async (database, client) => {
    const { body } = await createRequest(database, client);
    await client.post(path).send(body).expect(201);
    const editedEntries = Object.entries(body).filter(
      ([name]) => !CREATE_ONLY_FIELD_NAMES.includes(name),
    );
    return {
      recordId: String(body.id),
      body: Object.fromEntries(editedEntries),
    };
  };
  return [
    [`POST ${path}`, role, createRequest],
    [`PATCH ${path}/:id`, role, createEditRequest],
  ];
}

/** Every route that takes a JSON body. */
export const WRITE_ROUTES: WriteRoute[] = [
  [
    'POST /auth/login',
    'assessor',
    async (_database, { user }) => ({
      body: { email: user.email, password: TEST_PASSWORD },
    }),
  ],
  ['POST /auth/invite/accept', 'assessor', createAcceptanceRequest],
  ['POST /auth/refresh', 'assessor', createRefreshTokenRequest],
  ['POST /auth/logout', 'assessor', createRefreshTokenRequest],
  [
    'POST /auth/password',
    'assessor',
    async () => ({
      body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD },
    }),
  ],
  [
    'POST /device-tokens',
    'assessor',
    async () => ({ body: { token: 'installation-1', platform: 'ios' } }),
  ],
  [
    'POST /notifications/read',
    'assessor',
    async () => ({ body: { ids: [randomUUID()] } }),
  ],
  ['POST /assessments', 'assessor', createAssessmentRequest],
  ['POST /assessments/:id/void', 'coordinator', createVoidRequest],
  ['POST /assessment-assignments', 'coordinator', createAssignmentRequest],
  ['POST /tasks/:id/transition', 'coordinator', createTransitionRequest],
  ['POST /tasks/allocations', 'coordinator', createBulkAllocationRequest],
  ['POST /tasks/:id/assignee', 'contractorLead', createAssigneeRequest],
  ['POST /task-updates', 'assessor', createTaskUpdateRequest],
  ...listRecordRoutes('/users', 'admin', createUserRequest),
  ...listRecordRoutes('/contractors', 'admin', createContractorRequest),
  ...listRecordRoutes('/events', 'admin', createEventRequest),
  ...listRecordRoutes('/assets', 'admin', createAssetRequest),
  ...listRecordRoutes('/tasks', 'coordinator', createTaskRequest),
  ...listRecordRoutes('/maintenance-schedules', 'admin', createScheduleRequest),
  ...listRecordRoutes('/lessons', 'coordinator', createLessonRequest),
];
