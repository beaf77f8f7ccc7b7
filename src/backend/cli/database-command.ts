import { loadConfig, type AppConfig } from '../config/config';
import { createDependencies } from '../create-dependencies';
import {
  createDatabase,
  createPool,
  type Database,
} from '../database/database';
import { migrateDatabase } from '../database/migrate';
import type { Dependencies } from '../dependencies';
import { createLogger } from '../logger';
import { runCommand } from '../run-command';

/** Runs `command` on the migrated database that the server's environment variables name. */
export function runDatabaseCommand(
  command: (database: Database, config: AppConfig) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const config = loadConfig(process.env);
    const logger = createLogger(process.stderr);
    const database = createDatabase(createPool(config.databaseUrl, logger));
    try {
      await migrateDatabase(database);
      await command(database, config);
    } finally {
      await database.destroy();
    }
  });
}

/** Like `runDatabaseCommand`, for a command that calls the server's services. */
export function runServiceCommand(
  command: (dependencies: Dependencies) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const dependencies = await createDependencies(loadConfig(process.env), {
      logger: createLogger(process.stderr),
    });
    try {
      await command(dependencies);
    } finally {
      await dependencies.database.destroy();
    }
  });
}
