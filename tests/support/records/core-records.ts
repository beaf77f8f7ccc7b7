import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import {
  isContractorRole,
  type AssessmentAssignment,
  type Asset,
  type Contractor,
  type DisasterEvent,
  type Task,
} from '@standfast/domain';
import type { Database } from '../../../src/backend/database/database';
import * as assetModel from '../../../src/backend/models/asset.model';
import * as contractorModel from '../../../src/backend/models/contractor.model';
import * as eventModel from '../../../src/backend/models/event.model';
import { recordAllocation } from '../../../src/backend/models/task-allocation.model';
import * as taskModel from '../../../src/backend/models/task.model';
import * as userModel from '../../../src/backend/models/user.model';
import { TEST_POSITION } from '../position';

export const TEST_PASSWORD = 'correct-test-password';

/** A hash records its own cost, so the server verifies this one quickly. */
const MINIMUM_HASH_COST = { memoryCost: 8, timeCost: 1 };

export function insertContractor(
  database: Database,
  overrides: Partial<Omit<Contractor, 'changeSequence'>> = {},
): Promise<Contractor> {
  return database
    .insertInto('contractors')
    .values({
      id: randomUUID(),
      name: 'Top End Roofing',
      trades: ['Roofing'],
      contactPhone: '08 5550 0100',
      ...overrides,
    })
    .returning(contractorModel.CONTRACTOR_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Defaults to a coordinator with TEST_PASSWORD. A contractor role gets a new firm unless given one. */
export async function insertUser(
  database: Database,
  overrides: Partial<userModel.NewUser> = {},
): Promise<userModel.StoredUser> {
  const { id = randomUUID(), role = 'coordinator' } = overrides;
  const contractorId =
    overrides.contractorId ??
    (isContractorRole(role) ? (await insertContractor(database)).id : null);
  return userModel.insertUser(database, {
    id,
    role,
    displayName: 'Alex Nguyen',
    email: `${id}@standfast.test`,
    phone: '0491 570 006',
    passwordHash: await hash(TEST_PASSWORD, MINIMUM_HASH_COST),
    createdAt: new Date().toISOString(),
    ...overrides,
    contractorId,
  });
}

/** Inserts a coordinator as the author unless `createdBy` is given. */
export async function insertEvent(
  database: Database,
  overrides: Partial<eventModel.NewEvent> = {},
): Promise<DisasterEvent> {
  return database
    .insertInto('events')
    .values({
      id: randomUUID(),
      name: 'Cyclone Marcus',
      type: 'cyclone',
      startDate: '2025-03-01',
      areaName: 'Greater Darwin',
      createdBy: overrides.createdBy ?? (await insertUser(database)).id,
      ...overrides,
    })
    .returning(eventModel.EVENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

function createAssetRow(createdBy: string): assetModel.NewAsset {
  return {
    id: randomUUID(),
    name: 'Nightcliff Primary School',
    category: 'school',
    criticality: 'normal',
    addressText: 'Pandanus Street, Nightcliff',
    ...TEST_POSITION,
    updatedAt: new Date().toISOString(),
    createdBy,
  };
}

/** Inserts a coordinator as the author unless `createdBy` is given. */
export async function insertAsset(
  database: Database,
  overrides: Partial<assetModel.NewAsset> = {},
): Promise<Asset> {
  const createdBy = overrides.createdBy ?? (await insertUser(database)).id;
  return database
    .insertInto('assets')
    .values({ ...createAssetRow(createdBy), ...overrides })
    .returning(assetModel.ASSET_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function getAsset(database: Database, id: string): Promise<Asset> {
  return database
    .selectFrom('assets')
    .select(assetModel.ASSET_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}

/** Inserts a coordinator and `assetCount` assets, and returns the ids of the assets. */
export async function insertAssets(
  database: Database,
  assetCount: number,
): Promise<string[]> {
  const author = await insertUser(database);
  const rows = Array.from({ length: assetCount }, () =>
    createAssetRow(author.id),
  );
  await database.insertInto('assets').values(rows).execute();
  return rows.map(row => row.id);
}

/**
 * Defaults to a draft. Inserts an author and an asset unless they are given, and a
 * firm for a status that needs one. A task that has a firm starts at revision 1.
 */
export async function insertTask(
  database: Database,
  overrides: Partial<taskModel.NewTask> = {},
): Promise<Task> {
  const { status = 'draft' } = overrides;
  const now = new Date().toISOString();
  const createdBy = overrides.createdBy ?? (await insertUser(database)).id;
  const assetId =
    overrides.assetId ?? (await insertAsset(database, { createdBy })).id;
  const needsContractor = !['draft', 'declined', 'cancelled'].includes(status);
  const contractorId =
    overrides.contractorId ??
    (needsContractor ? (await insertContractor(database)).id : null);

  const task = await database
    .insertInto('tasks')
    .values({
      id: randomUUID(),
      title: 'Replace roof sheets',
      description: 'Replace the lifted sheets at the eastern end.',
      priority: 'normal',
      dueDate: '2099-01-01',
      revision: contractorId === null ? 0 : 1,
      declineReason: status === 'declined' ? 'No crew available' : null,
      createdBy,
      createdAt: now,
      updatedAt: now,
      statusChangedAt: now,
      ...overrides,
      assetId,
      contractorId,
    })
    .returning(taskModel.TASK_COLUMNS)
    .executeTakeFirstOrThrow();
  await recordAllocation(database, task);
  return task;
}

export async function insertAssignment(
  database: Database,
  fields: Pick<
    AssessmentAssignment,
    'eventId' | 'assetId' | 'assessorId' | 'assignedBy'
  >,
): Promise<void> {
  await database
    .insertInto('assessmentAssignments')
    .values({ ...fields, assignedAt: new Date().toISOString() })
    .execute();
}
