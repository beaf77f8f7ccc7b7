import {
  assessmentSchema,
  assetSchema,
  contractorSchema,
  eventSchema,
  lessonSchema,
  maintenanceScheduleSchema,
  taskSchema,
  userSchema,
} from '@standfast/domain';
import type { z } from 'zod';
import { upsertRecords, type ReplicaRecord } from '../../database/replica';
import type { SessionResources } from '../session/session-resources';

/** The collections with writes that call the server directly, not through the queue. */
export type OnlineCollectionName =
  | 'users'
  | 'contractors'
  | 'events'
  | 'assets'
  | 'tasks'
  | 'assessments'
  | 'maintenanceSchedules'
  | 'lessons';

const ENDPOINTS: {
  [Name in OnlineCollectionName]: {
    route: string;
    schema: z.ZodType<ReplicaRecord<Name>>;
  };
} = {
  users: { route: '/users', schema: userSchema },
  contractors: { route: '/contractors', schema: contractorSchema },
  tasks: { route: '/tasks', schema: taskSchema },
  events: { route: '/events', schema: eventSchema },
  assets: { route: '/assets', schema: assetSchema },
  assessments: { route: '/assessments', schema: assessmentSchema },
  maintenanceSchedules: {
    route: '/maintenance-schedules',
    schema: maintenanceScheduleSchema,
  },
  lessons: { route: '/lessons', schema: lessonSchema },
};

interface WriteRequest {
  method: 'POST' | 'PATCH';
  /** Relative to the collection's route. */
  path: string;
  data?: object;
}

/** Stores the server's response in the replica, so that it shows before the next pull. */
export async function storeResponseRecord<Name extends OnlineCollectionName>(
  session: SessionResources,
  collectionName: Name,
  record: ReplicaRecord<Name>,
): Promise<void> {
  await upsertRecords(session.database, collectionName, [record]);
  session.notifyDataChange();
}

async function sendOnlineWrite<Name extends OnlineCollectionName>(
  session: SessionResources,
  collectionName: Name,
  { method, path, data }: WriteRequest,
): Promise<ReplicaRecord<Name>> {
  const { route, schema } = ENDPOINTS[collectionName];
  const record = await session.apiClient.requestJson(
    { method, url: route + path, data },
    schema,
  );
  await storeResponseRecord(session, collectionName, record);
  return record;
}

export function createRecord<Name extends OnlineCollectionName>(
  session: SessionResources,
  collectionName: Name,
  input: { id: string },
): Promise<ReplicaRecord<Name>> {
  return sendOnlineWrite(session, collectionName, {
    method: 'POST',
    path: '',
    data: input,
  });
}

export function updateRecord<Name extends OnlineCollectionName>(
  session: SessionResources,
  collectionName: Name,
  id: string,
  changes: object,
): Promise<ReplicaRecord<Name>> {
  return sendOnlineWrite(session, collectionName, {
    method: 'PATCH',
    path: `/${id}`,
    data: changes,
  });
}

/** By collection, the state changes that have a route of their own and no input. */
export interface RecordActions {
  events: 'close' | 'reopen';
  assessments: 'review';
}

export function performRecordAction<Name extends keyof RecordActions>(
  session: SessionResources,
  collectionName: Name,
  id: string,
  action: RecordActions[Name],
): Promise<ReplicaRecord<Name>> {
  return sendOnlineWrite(session, collectionName, {
    method: 'POST',
    path: `/${id}/${action}`,
  });
}

export interface RecordEdit<Name extends OnlineCollectionName> {
  id: string;
  /** The record when the form opened; null to create one. */
  original: ReplicaRecord<Name> | null;
  fields: Partial<ReplicaRecord<Name>>;
}

/** An edit sends only the changed fields, so it leaves another user's edit of other fields intact. */
export async function saveRecord<Name extends OnlineCollectionName>(
  session: SessionResources,
  collectionName: Name,
  { id, original, fields }: RecordEdit<Name>,
): Promise<ReplicaRecord<Name>> {
  // After a lost response, a repeated create returns the record as first stored.
  // Whatever the user has changed in the form since then follows as an edit.
  const stored =
    original ??
    (await createRecord(session, collectionName, { ...fields, id }));

  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      JSON.stringify(value) !==
      JSON.stringify(stored[name as keyof typeof stored]),
  );
  if (changedEntries.length === 0) {
    return stored;
  }
  return updateRecord(
    session,
    collectionName,
    id,
    Object.fromEntries(changedEntries),
  );
}
