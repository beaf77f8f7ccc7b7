import { randomUUID } from 'node:crypto';
import { createInvite } from '../../../src/backend/services/invite.service';
import { TEST_POSITION } from '../position';
import {
  insertAsset,
  insertContractor,
  insertEvent,
  insertTask,
  insertUser,
  TEST_PASSWORD,
} from '../records/core-records';
import { createAssessmentBody, postPhoto, SMALL_JPEG } from './requests';
import { createTaskWriteBody } from './task-requests';
import type { RequestFactory } from './write-requests';

const PHONE_NUMBER = '0491 570 006';

async function getId(record: Promise<{ id: string }>): Promise<string> {
  return (await record).id;
}

export const createUserRequest: RequestFactory = async database => ({
  body: {
    id: randomUUID(),
    displayName: 'Sam Lee',
    email: `sam.${randomUUID()}@standfast.test`,
    phone: PHONE_NUMBER,
    role: 'tradeStaff',
    contractorId: await getId(insertContractor(database)),
  },
});

export const createContractorRequest: RequestFactory = async () => ({
  body: {
    id: randomUUID(),
    name: 'Arafura Glass',
    trades: ['Glazing'],
    contactPhone: PHONE_NUMBER,
  },
});

export const createEventRequest: RequestFactory = async () => ({
  body: {
    id: randomUUID(),
    name: 'Flood March',
    type: 'flood',
    startDate: '2025-03-01',
    areaName: 'Darwin',
    areaCircle: { ...TEST_POSITION, radiusKm: 20 },
  },
});

export const createAssetRequest: RequestFactory = async () => ({
  body: {
    id: randomUUID(),
    name: 'Karama Clinic',
    category: 'clinic',
    criticality: 'high',
    addressText: 'Kalymnos Drive',
    externalId: 'NTG-104',
    ...TEST_POSITION,
  },
});

export const createAssessmentRequest: RequestFactory = async database => ({
  body: createAssessmentBody({
    assetId: await getId(insertAsset(database)),
    eventId: await getId(insertEvent(database)),
    type: 'detailed',
    hazards: ['roofDamage'],
    restrictions: 'East wing closed',
    note: 'Sheets lifted',
    elements: [{ element: 'roof', condition: 4, note: 'Purlins bent' }],
    estCost: 12_500,
    recommendedActions: ['Replace roof sheets'],
    accuracyMetres: 8,
    previousRatedAt: '2025-03-01T00:00:00.000Z',
  }),
});

export const createVoidRequest: RequestFactory = async (database, client) => {
  const { body } = await createAssessmentRequest(database, client);
  await client.post('/assessments').send(body).expect(201);
  return { recordId: String(body.id), body: { reason: 'Wrong building' } };
};

export const createTaskRequest: RequestFactory = async (database, client) => {
  const { body: source } = await createAssessmentRequest(database, client);
  await client.post('/assessments').send(source).expect(201);
  const photo = await postPhoto(client, SMALL_JPEG, {
    ownerId: String(source.id),
  });
  return {
    body: {
      id: randomUUID(),
      assetId: source.assetId,
      eventId: source.eventId,
      sourceAssessmentId: source.id,
      sourceActionIndex: 0,
      title: 'Replace roof sheets',
      description: 'At the eastern end',
      priority: 'high',
      dueDate: '2099-01-01',
      attachedPhotoIds: [photo.body.id],
    },
  };
};

export const createTransitionRequest: RequestFactory = async database => ({
  recordId: await getId(insertTask(database)),
  body: createTaskWriteBody({
    revision: 0,
    fromStatus: 'draft',
    toStatus: 'allocated',
    contractorId: await getId(insertContractor(database)),
    text: 'Keys at the depot',
  }),
});

export const createBulkAllocationRequest: RequestFactory = async database => {
  const taskId = await getId(insertTask(database));
  return {
    body: {
      contractorId: await getId(insertContractor(database)),
      createdAt: new Date().toISOString(),
      transitions: [
        { id: randomUUID(), taskId, fromStatus: 'draft', revision: 0 },
      ],
    },
  };
};

export const createAssigneeRequest: RequestFactory = async (
  database,
  { user: { id: assigneeId, contractorId } },
) => ({
  recordId: await getId(
    insertTask(database, { status: 'accepted', contractorId }),
  ),
  body: createTaskWriteBody({ revision: 1, assigneeId }),
});

export const createTaskUpdateRequest: RequestFactory = async database => ({
  body: createTaskWriteBody({
    taskId: await getId(insertTask(database)),
    revision: 0,
    kind: 'comment',
    text: 'Gate is locked',
  }),
});

export const createAssignmentRequest: RequestFactory = async database => ({
  body: {
    id: randomUUID(),
    eventId: await getId(insertEvent(database)),
    assessorId: await getId(insertUser(database, { role: 'assessor' })),
    assetIds: [await getId(insertAsset(database))],
  },
});

export const createScheduleRequest: RequestFactory = async database => ({
  body: {
    id: randomUUID(),
    assetId: await getId(insertAsset(database)),
    title: 'Clear gutters',
    intervalMonths: 6,
    nextDue: '2099-01-01',
    contractorId: await getId(insertContractor(database)),
    active: true,
  },
});

export const createLessonRequest: RequestFactory = async database => ({
  body: {
    id: randomUUID(),
    eventId: await getId(insertEvent(database)),
    category: 'Access',
    text: 'Stage fuel earlier',
  },
});

export const createAcceptanceRequest: RequestFactory = async (
  database,
  { user },
) => {
  const { code } = await createInvite(database, user.id, new Date());
  return { body: { token: code, password: TEST_PASSWORD } };
};

export const createRefreshTokenRequest: RequestFactory = async (
  _database,
  { refreshToken },
) => ({ body: { refreshToken } });
