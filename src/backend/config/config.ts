import path from 'node:path';
import { positionSchema, type Territory } from '@standfast/domain';
import { z } from 'zod';

const MIN_TOKEN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const MAX_PROXY_HOP_COUNT = 10;

export type Environment = Record<string, string | undefined>;

export interface AppConfig {
  databaseUrl: string;
  tokenSecret: string;
  /** Has no trailing slash. */
  publicUrl: string;
  /** An absolute path. */
  photoDirectory: string;
  host: string;
  /** 0 selects a free port. */
  port: number;
  proxyHopCount: number;
  territory: Omit<Territory, 'utcOffsetMinutes'>;
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function createIntegerSchema(maximum: number): z.ZodType<number> {
  return z.coerce
    .number(`must be an integer from 0 to ${maximum}`)
    .int()
    .min(0)
    .max(maximum);
}

const requiredSchema = z.string('is required');

const { lat, lng } = positionSchema.shape;
const boundsTupleSchema = z
  .tuple([lng, lat, lng, lat])
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .refine(({ west, south, east, north }) => west < east && south < north);

const boundsTextSchema = z
  .string()
  .transform((text): unknown => text.split(',').map(Number.parseFloat))
  .refine(
    values => boundsTupleSchema.safeParse(values).success,
    'must be "west,south,east,north" in degrees, with west < east and south < north',
  )
  .pipe(boundsTupleSchema);

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.regex(
    /^postgres(ql)?:\/\//,
    'must be a postgres:// URL',
  ),
  TOKEN_SECRET: requiredSchema.min(
    MIN_TOKEN_SECRET_LENGTH,
    `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
  ),
  PUBLIC_URL: requiredSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }),
  ),
  PHOTO_DIRECTORY: requiredSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(MAX_PORT).default(4000),
  TRUST_PROXY: createIntegerSchema(MAX_PROXY_HOP_COUNT).default(0),
  TERRITORY_NAME: z.string().default('Northern Territory'),
  TERRITORY_TIME_ZONE: z
    .string()
    .refine(isTimeZone, 'must be an IANA time zone, such as Australia/Darwin')
    .default('Australia/Darwin'),
  TERRITORY_BOUNDS: boundsTextSchema.prefault('129,-26,138,-10.8'),
});

/**
 * An empty variable counts as unset. The error lists every invalid variable and
 * none of the values, since some are secrets.
 */
export function loadConfig(environment: Environment): AppConfig {
  const result = environmentSchema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value !== ''),
    ),
  );
  if (!result.success) {
    const lines = result.error.issues.map(
      issue => `  ${issue.path.join('.')} ${issue.message}`,
    );
    throw new Error(['Invalid environment variables:', ...lines].join('\n'));
  }

  const variables = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    tokenSecret: variables.TOKEN_SECRET,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    photoDirectory: path.resolve(variables.PHOTO_DIRECTORY),
    host: variables.HOST,
    port: variables.PORT,
    proxyHopCount: variables.TRUST_PROXY,
    territory: {
      name: variables.TERRITORY_NAME,
      timeZone: variables.TERRITORY_TIME_ZONE,
      bounds: variables.TERRITORY_BOUNDS,
    },
  };
}
