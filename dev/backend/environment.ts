import path from 'node:path';
import type { Environment } from '../../src/backend/config/config';
import { API_PORT, getLoopbackUrl, LOOPBACK_HOST } from '../addresses';
import {
  getDatabaseName,
  getDatabaseUrl,
  replaceDatabaseName,
} from './database-url';

/** The API's settings. `--no-seed` gets a separate database, so switching modes deletes nothing. */
export function createEnvironment({
  isSeeded,
}: {
  isSeeded: boolean;
}): Environment {
  const seededUrl = getDatabaseUrl();
  const databaseName = getDatabaseName(seededUrl) + (isSeeded ? '' : '_empty');
  return {
    DATABASE_URL: replaceDatabaseName(seededUrl, databaseName),
    TOKEN_SECRET: 'development-token-secret-for-loopback-only',
    PUBLIC_URL: getLoopbackUrl(API_PORT),
    PHOTO_DIRECTORY: path.join(import.meta.dirname, '../.data', databaseName),
    HOST: LOOPBACK_HOST,
    PORT: String(API_PORT),
  };
}
