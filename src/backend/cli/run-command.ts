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

function describeError(error: unknown): string {
  // A refused connection to a host with several addresses has an empty message.
  if (error instanceof AggregateError) {
    return error.errors.map(describeError).join('; ');
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  return error.cause === undefined
    ? error.message
    : `${error.message}: ${describeError(error.cause)}`;
}

/** Reports a failure of `command` as a message without a stack trace, and exit code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}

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
