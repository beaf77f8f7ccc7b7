import { mkdtemp, rmdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  connectToDatabaseServer,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database-url';

describe('connectToDatabaseServer', () => {
  it('uses the maintenance database when the named one does not exist', async () => {
    const client = await connectToDatabaseServer(
      replaceDatabaseName(getDatabaseUrl(), 'standfast_test_missing'),
    );
    onTestFinished(() => client.end());

    expect(client.database).toBe('postgres');
  });

  it('reports the address and the fix, without the password', async () => {
    const socketDirectory = await mkdtemp(path.join(tmpdir(), 'standfast-'));
    onTestFinished(() => rmdir(socketDirectory));

    const { message } = await connectToDatabaseServer(
      `postgres://alex:secret@localhost/standfast?host=${socketDirectory}`,
    ).catch(error => error);

    expect(message).toContain('postgres://alex@localhost/standfast');
    expect(message).toContain('CREATE ROLE standfast');
    expect(message).not.toContain('secret');
  });
});
