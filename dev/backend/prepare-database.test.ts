import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { insertUser } from '../../tests/support/records/core-records';
import {
  createTestServer,
  type TestServer,
} from '../../tests/support/test-server';
import { seedIfEmpty } from './prepare-database';

describe('seedIfEmpty', () => {
  let server: TestServer;

  beforeEach(async () => {
    server = await createTestServer();
  });

  afterEach(() => server.close());

  it('does not seed a database twice', async () => {
    const insertData = vi.fn(() => insertUser(server.dependencies.database));

    await seedIfEmpty(server.dependencies, insertData);
    await seedIfEmpty(server.dependencies, insertData);

    expect(insertData).toHaveBeenCalledOnce();
  });

  it('replaces the rows of an interrupted seed', async () => {
    const { database } = server.dependencies;
    const interruptedSeed = seedIfEmpty(server.dependencies, async () => {
      await insertUser(database, { displayName: 'First run' });
      throw new Error('interrupted');
    });
    await expect(interruptedSeed).rejects.toThrow('interrupted');

    await seedIfEmpty(server.dependencies, () =>
      insertUser(database, { displayName: 'Second run' }),
    );

    const users = await database
      .selectFrom('users')
      .select('displayName')
      .execute();
    expect(users).toEqual([{ displayName: 'Second run' }]);
  });
});
