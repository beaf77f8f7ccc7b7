const DEFAULT_DATABASE_URL =
  'postgres://standfast:standfast@127.0.0.1:5432/standfast';

export function getDatabaseUrl(): string {
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new Error('DATABASE_URL must be a postgres:// URL');
  }
  return databaseUrl;
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Like PostgreSQL, defaults to the name of the role. */
export function getDatabaseName(databaseUrl: string): string {
  const { pathname, username } = new URL(databaseUrl);
  return decodeURIComponent(pathname.slice(1) || username);
}
