import path from 'node:path';
import type { Environment } from '../../src/backend/config/config';
import { API_PORT, getLoopbackUrl, LOOPBACK_HOST } from '../addresses';
import { getDatabaseUrl, replaceDatabaseName } from './database-url';

/** Like PostgreSQL, defaults to the name of the role. */
export function getDatabaseName(databaseUrl: string): string {
  const { pathname, username } = new URL(databaseUrl);
  return decodeURIComponent(pathname.slice(1) || username);
}

/** The API's settings. The unseeded database is separate, so that each keeps its data. */
export function createEnvironment(isSeeded: boolean): Environment {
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
