import { loadConfig } from '../../src/backend/config/config';
import { createLogger } from '../../src/backend/logger';
import { runCommand } from '../../src/backend/run-command';
import { runServer } from '../../src/backend/run-server';
import { createRecordingPushGateway } from './recording-push-gateway';

await runCommand(async () => {
  const logger = createLogger();
  // At 'info', a line per request would bury the output of Metro and the preview.
  logger.level = process.env.LOG_LEVEL ?? 'warn';
  const pushGateway = createRecordingPushGateway(
    logger.child({}, { level: 'info' }),
  );
  await runServer(loadConfig(process.env), {
    logger,
    wrapPushGateway: pushGateway.wrapGateway,
  });
});
