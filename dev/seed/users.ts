import { randomUUID } from 'node:crypto';
import { isContractorRole, type Role, type User } from '@standfast/domain';
import type { Dependencies } from '../../src/backend/dependencies';
import { insertUser } from '../../src/backend/models/user.model';
import { hashPassword } from '../../src/backend/security/password';
import {
  TEST_LOGIN_PASSWORD,
  TEST_LOGINS,
  type TestLogin,
} from '../test-logins';

const OTHER_ASSESSORS: TestLogin[] = [
  {
    displayName: 'Tom Walsh',
    email: 'tom.walsh@example.org',
    phone: '0491 570 159',
  },
  {
    displayName: 'Mei Chen',
    email: 'mei.chen@example.org',
    phone: '0491 570 313',
  },
  {
    displayName: 'Nikos Pappas',
    email: 'nikos.pappas@example.org',
    phone: '0491 570 737',
  },
  {
    displayName: 'Grace Hunter',
    email: 'grace.hunter@example.org',
    phone: '0491 571 266',
  },
];

async function insertLogin(
  { database, clock }: Dependencies,
  login: TestLogin,
  role: Role,
  contractorId: string | null = null,
): Promise<User> {
  return insertUser(database, {
    ...login,
    id: randomUUID(),
    role,
    contractorId,
    passwordHash: await hashPassword(TEST_LOGIN_PASSWORD),
    createdAt: clock.now().toISOString(),
  });
}

/** Inserts TEST_LOGINS and the firm of the two contractor users. */
export async function insertTestLogins(
  dependencies: Dependencies,
): Promise<Record<Role, User>> {
  const contractorId = randomUUID();
  await dependencies.database
    .insertInto('contractors')
    .values({
      id: contractorId,
      name: 'Top End Roofing',
      trades: ['Roofing', 'Carpentry'],
      contactPhone: '08 5550 0142',
    })
    .execute();

  function insertLoginForRole(role: Role): Promise<User> {
    return insertLogin(
      dependencies,
      TEST_LOGINS[role],
      role,
      isContractorRole(role) ? contractorId : null,
    );
  }

  return {
    admin: await insertLoginForRole('admin'),
    coordinator: await insertLoginForRole('coordinator'),
    assessor: await insertLoginForRole('assessor'),
    contractorLead: await insertLoginForRole('contractorLead'),
    tradeStaff: await insertLoginForRole('tradeStaff'),
  };
}

export function insertOtherAssessors(
  dependencies: Dependencies,
): Promise<User[]> {
  return Promise.all(
    OTHER_ASSESSORS.map(login => insertLogin(dependencies, login, 'assessor')),
  );
}
