import { runCommand } from './cli/run-command';
import { loadConfig } from './config/config';
import { startServer } from './start-server';

await runCommand(async () => {
  const server = await startServer(loadConfig(process.env));
  const { logger } = server.dependencies;
  // The listeners stay registered, so a repeated signal does not abort the shutdown.
  const stopSignal = new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ url: server.url }, 'server listening');

  await stopSignal;
  logger.info('server stopping');
  await server.close();
});
