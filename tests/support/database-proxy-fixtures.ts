import { createLogger } from '../../src/backend/logger';
import { createDatabaseProxy } from './database-proxy';
import { it as syncIt } from './phone/sync-fixtures';
import { createTestServer } from './test-server';

/** The sync fixtures, on a server that reaches PostgreSQL through `proxy`. */
export const it = syncIt
  // Vitest requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  .extend('proxy', { scope: 'file' }, async ({}, { onCleanup }) => {
    const proxy = await createDatabaseProxy();
    onCleanup(proxy.close);
    return proxy;
  })
  .extend(
    'fileServer',
    { scope: 'file' },
    async ({ proxy, logLines }, { onCleanup }) => {
      const server = await createTestServer({
        databaseHost: proxy.host,
        logger: createLogger({ write: line => logLines.push(line) }),
      });
      onCleanup(server.close);
      return server;
    },
  );
