import { once } from 'node:events';
import { runCommand } from './cli/run-command';
import { loadConfig } from './config/config';
import { startServer } from './start-server';

await runCommand(async () => {
  const server = await startServer(loadConfig(process.env));
  const { logger } = server.dependencies;
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  logger.info({ url: server.url }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  await server.close();
});
