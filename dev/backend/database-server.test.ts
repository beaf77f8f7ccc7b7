import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { queryDatabaseServer } from './database-server';
import { getDatabaseUrl, replaceDatabaseName } from './database-url';

describe('queryDatabaseServer', () => {
  it('uses the maintenance database when the named one does not exist', async () => {
    const { rows } = await queryDatabaseServer(
      replaceDatabaseName(getDatabaseUrl(), 'standfast_test_missing'),
      'select current_database()',
    );

    expect(rows).toEqual([{ current_database: 'postgres' }]);
  });

  it('reports the address and the fix, without the password', async () => {
    const socketDirectory = await mkdtemp(path.join(tmpdir(), 'standfast-'));
    onTestFinished(() => rmdir(socketDirectory));

    const { message } = await queryDatabaseServer(
      `postgres://alex:secret@localhost/standfast?host=${socketDirectory}`,
      'select',
    ).catch(error => error);

    expect(message).toContain('postgres://alex@localhost/standfast');
    expect(message).toContain('CREATE ROLE standfast');
    expect(message).not.toContain('secret');
  });
});
