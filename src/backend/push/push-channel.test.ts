import { expect, onTestFinished, vi } from 'vitest';
import { it } from '../../../tests/support/fixtures/database-proxy-fixtures';
import { createLogger } from '../logger';
import { publishRecipients, subscribeToRecipients } from './push-channel';

it('listens again after PostgreSQL has refused a reconnection', async ({
  server,
  database,
  proxy,
}) => {
  const listener = { onRecipients: vi.fn(), onConnect: vi.fn() };
  const write = vi.fn();
  proxy.interrupt();
  onTestFinished(
    await subscribeToRecipients(
      server.dependencies.config.databaseUrl,
      createLogger({ write }),
      listener,
    ),
  );
  expect(write).toHaveBeenCalledWith(
    expect.stringContaining('push channel connection failed'),
  );

  proxy.resume();
  await expect.poll(() => listener.onConnect).toHaveBeenCalled();
  await publishRecipients(database, ['user-1']);

  await expect
    .poll(() => listener.onRecipients)
    .toHaveBeenCalledExactlyOnceWith(['user-1']);
});
