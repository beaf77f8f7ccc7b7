import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { requireAuthentication } from './middleware/authentication.middleware';
import {
  rejectUnknownRoute,
  sendErrorResponse,
} from './middleware/error.middleware';
import { logRequests } from './middleware/request-log.middleware';
import { recordReceiptTime } from './middleware/request-times.middleware';
import { createAnalysisRouter } from './routes/analysis.routes';
import { createAssignmentsRouter } from './routes/assessment-assignments.routes';
import { createAssessmentsRouter } from './routes/assessments.routes';
import { createAssetImportRouter } from './routes/asset-import.routes';
import { createAssetsRouter } from './routes/assets.routes';
import { createAuthRouter } from './routes/auth.routes';
import { createContractorsRouter } from './routes/contractors.routes';
import { createDeviceTokensRouter } from './routes/device-tokens.routes';
import { createEventExportsRouter } from './routes/event-exports.routes';
import { createEventsRouter } from './routes/events.routes';
import { createExportsRouter } from './routes/exports.routes';
import { createHealthRouter } from './routes/health.routes';
import { createInviteRouter } from './routes/invite.routes';
import { createLessonsRouter } from './routes/lessons.routes';
import { createSchedulesRouter } from './routes/maintenance-schedules.routes';
import { createNotificationsRouter } from './routes/notifications.routes';
import { createPhotosRouter } from './routes/photos.routes';
import { createSyncRouter } from './routes/sync.routes';
import { createTaskUpdatesRouter } from './routes/task-updates.routes';
import { createTasksRouter } from './routes/tasks.routes';
import { createUsersRouter } from './routes/users.routes';

const MAX_JSON_BODY_BYTES = 100 * 1024;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.proxyHopCount);
  app.disable('etag');

  app.use(recordReceiptTime(dependencies.clock));
  app.use(logRequests(dependencies.logger));
  app.use(helmet());
  app.use((_request, response, next) => {
    // Phones are shared, and their HTTP cache is not separated by user.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(compression());
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  app.use('/health', createHealthRouter(dependencies));
  app.use('/invite', createInviteRouter());
  app.use('/auth', createAuthRouter(dependencies));

  const authenticate = requireAuthentication(dependencies);
  app.use('/users', authenticate, createUsersRouter(dependencies));
  app.use('/contractors', authenticate, createContractorsRouter(dependencies));
  app.use(
    '/events',
    authenticate,
    createEventsRouter(dependencies),
    createAnalysisRouter(dependencies),
    createEventExportsRouter(dependencies),
  );
  app.use(
    '/assets',
    authenticate,
    createAssetsRouter(dependencies),
    createAssetImportRouter(dependencies),
  );
  app.use('/assessments', authenticate, createAssessmentsRouter(dependencies));
  app.use('/tasks', authenticate, createTasksRouter(dependencies));
  app.use('/task-updates', authenticate, createTaskUpdatesRouter(dependencies));
  app.use('/photos', authenticate, createPhotosRouter(dependencies));
  app.use(
    '/notifications',
    authenticate,
    createNotificationsRouter(dependencies),
  );
  app.use(
    '/device-tokens',
    authenticate,
    createDeviceTokensRouter(dependencies),
  );
  app.use(
    '/assessment-assignments',
    authenticate,
    createAssignmentsRouter(dependencies),
  );
  app.use(
    '/maintenance-schedules',
    authenticate,
    createSchedulesRouter(dependencies),
  );
  app.use('/lessons', authenticate, createLessonsRouter(dependencies));
  app.use('/exports', authenticate, createExportsRouter(dependencies));
  app.use('/sync', authenticate, createSyncRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(sendErrorResponse);
  return app;
}
