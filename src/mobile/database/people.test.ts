import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Contractor } from '@standfast/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { createFakeSqlDriver } from '../../../tests/support/device/fake-sql-driver';
import { createUserRecord } from '../../../tests/support/phone/replica-records';
import { openUserDatabase } from './open-database';
import { searchContractors, searchUsers, type UserFilter } from './people';
import { upsertRecords } from './replica';
import type { LocalDatabase } from './tables';

const ROOFER: Contractor = {
  id: 'roofer',
  changeSequence: 1,
  name: 'Top End Roofing',
  trades: ['Roofing', 'Carpentry'],
  contactPhone: '',
  active: true,
};

const GLAZIER: Contractor = {
  ...ROOFER,
  id: 'glazier',
  name: 'Harbour Glass',
  trades: ['Glazing'],
  active: false,
};

const USERS = [
  createUserRecord({
    id: 'lead',
    displayName: 'Kim O’Brien',
    email: 'kob@example.org',
    phone: '0491 570 006',
    role: 'contractorLead',
    contractorId: ROOFER.id,
  }),
  createUserRecord({
    id: 'invited',
    displayName: 'ada Wong',
    hasJoined: false,
  }),
  createUserRecord({
    id: 'disabled',
    displayName: 'Alex Nguyen',
    hasJoined: false,
    active: false,
  }),
];

const PAGE_RANGE = { offset: 0, limit: 10 };

let database: LocalDatabase;

beforeAll(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'standfast-search-'));
  database = await openUserDatabase(createFakeSqlDriver(directory), 'admin');
  await upsertRecords(database, 'users', USERS);
  await upsertRecords(database, 'contractors', [ROOFER, GLAZIER]);
  return async () => {
    await database.destroy();
    await rm(directory, { recursive: true });
  };
});

async function listMatchingIds(filter: UserFilter): Promise<string[]> {
  const users = await searchUsers(database, filter, PAGE_RANGE);
  return users.map(user => user.id);
}

describe('searchUsers', () => {
  it('returns every user in name order for an empty filter', async () => {
    expect(await listMatchingIds({})).toEqual(['invited', 'disabled', 'lead']);
  });

  it.each(["o'brien KIM ", 'kob@example', '0491570', 'top end'])(
    'finds a user by the search text "%s"',
    async searchText => {
      expect(await listMatchingIds({ searchText })).toEqual(['lead']);
    },
  );

  it('filters by role', async () => {
    expect(await listMatchingIds({ roles: ['contractorLead'] })).toEqual([
      'lead',
    ]);
  });

  it('does not count a disabled user as invited', async () => {
    expect(await listMatchingIds({ statuses: ['invited'] })).toEqual([
      'invited',
    ]);
  });
});

describe('searchContractors', () => {
  it('finds a firm by one of its trades', async () => {
    expect(await searchContractors(database, 'carp', PAGE_RANGE)).toEqual([
      ROOFER,
    ]);
  });

  it('lists a disabled firm last', async () => {
    expect(await searchContractors(database, '', PAGE_RANGE)).toEqual([
      ROOFER,
      GLAZIER,
    ]);
  });
});
