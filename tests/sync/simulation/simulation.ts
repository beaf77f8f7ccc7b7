import assert from 'node:assert/strict';
import { SimpleFaker } from '@faker-js/faker';
import type { Role, TaskStatus, User } from '@standfast/domain';
import type { Database } from '../../../src/backend/database/database';
import type { Hold } from '../../support/device/network-faults';
import type { TestPhone } from '../../support/phone/test-phone';
import {
  insertAsset,
  insertContractor,
  insertEvent,
  insertTask,
  insertUser,
} from '../../support/records/core-records';
import type { TestServer } from '../../support/test-server';

const RANDOM_PHONE_COUNT = 2;

/** A write that a phone reported as saved, recorded independently of that phone's queue. */
export interface SavedWrite {
  id: string;
  kind: 'assessment' | 'note' | 'assignment' | 'photo';
  phone: TestPhone;
  author: User;
  /** The values that the server's record must have. */
  expectedFields: Record<string, string>;
}

export interface Simulation {
  random: SimpleFaker;
  server: TestServer;
  coordinator: User;
  /** `users[index]` is the usual user of `phones[index]`. */
  users: User[];
  phones: TestPhone[];
  contractorIds: string[];
  assetIds: string[];
  /** The first closes and reopens; the second stays active. */
  eventIds: [string, string];
  taskIds: string[];
  savedWrites: SavedWrite[];
  /** `userId taskId` for each conflict notice that a user has seen. */
  conflictNotices: Set<string>;
  /** Requests and responses that the network is delaying. */
  holds: Hold[];
  /** Each sends another copy of a request that the server has already handled. */
  lateDuplicates: (() => Promise<unknown>)[];
}

async function insertFirm(database: Database) {
  const { id: contractorId } = await insertContractor(database);
  const insertMember = (role: Role) =>
    insertUser(database, { role, contractorId });
  return {
    contractorId,
    lead: await insertMember('contractorLead'),
    staff: await insertMember('tradeStaff'),
  };
}

/**
 * The users are a coordinator, two assessors, and the lead and a worker of two firms.
 * The coordinator, an assessor and `RANDOM_PHONE_COUNT` others start with a phone.
 */
export async function createSimulation(
  seed: number,
  server: TestServer,
  openPhone: (user: User) => Promise<TestPhone>,
): Promise<Simulation> {
  const { database } = server.dependencies;
  server.clock.setTime('2025-03-10T00:00:00.000Z');
  const coordinator = await insertUser(database, { role: 'coordinator' });
  const createdBy = coordinator.id;
  const firms = [await insertFirm(database), await insertFirm(database)];
  const random = new SimpleFaker({ seed });
  const assessor = await insertUser(database, { role: 'assessor' });
  const otherUsers = random.helpers.shuffle([
    await insertUser(database, { role: 'assessor' }),
    ...firms.flatMap(({ lead, staff }) => [lead, staff]),
  ]);
  const phoneUsers = [
    coordinator,
    assessor,
    ...otherUsers.slice(0, RANDOM_PHONE_COUNT),
  ];
  const closingEvent = await insertEvent(database, { createdBy });
  const activeEvent = await insertEvent(database, { createdBy });
  const asset = await insertAsset(database, { createdBy });
  const criticalAsset = await insertAsset(database, {
    createdBy,
    criticality: 'critical',
  });

  const taskIds: string[] = [];
  for (const { contractorId, staff } of firms) {
    for (const status of ['allocated', 'inProgress'] satisfies TaskStatus[]) {
      const task = await insertTask(database, {
        createdBy,
        assetId: asset.id,
        eventId: closingEvent.id,
        status,
        contractorId,
        assigneeId: staff.id,
      });
      taskIds.push(task.id);
    }
  }

  return {
    random,
    server,
    coordinator,
    users: [coordinator, assessor, ...otherUsers],
    phones: await Promise.all(phoneUsers.map(user => openPhone(user))),
    contractorIds: firms.map(firm => firm.contractorId),
    assetIds: [asset.id, criticalAsset.id],
    eventIds: [closingEvent.id, activeEvent.id],
    taskIds,
    savedWrites: [],
    conflictNotices: new Set(),
    holds: [],
    lateDuplicates: [],
  };
}

export function getUser({ users }: Simulation, phone: TestPhone): User {
  const user = users.find(({ id }) => id === phone.session.userId);
  assert(user, `users lacks ${phone.session.userId}`);
  return user;
}

/** A phone that is still in its first download shows no forms. */
export function hasReplica(phone: TestPhone): boolean {
  return phone.session.syncEngine.store.getState().lastSyncedAt !== null;
}

export async function waitUntilIdle({ phones }: Simulation): Promise<void> {
  await Promise.all(phones.map(phone => phone.network.waitUntilIdle()));
}

export async function releaseHolds(simulation: Simulation): Promise<void> {
  while (simulation.holds.length > 0) {
    simulation.holds.splice(0).forEach(hold => hold.release());
    await waitUntilIdle(simulation);
  }
}
