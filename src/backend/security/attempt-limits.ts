import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from '../api-error';
import { computeDigest } from './digest';

export const MAX_FAILURES_PER_ACCOUNT = 10;
export const MAX_FAILURES_PER_ADDRESS = 200;
const WINDOW_SECONDS = 15 * 60;

export interface AttemptLimiters {
  /** Keyed by email and address, so that nobody can lock an account from elsewhere. */
  account: RateLimiterPostgres;
  /** Has a high limit because a whole office can share one address. */
  address: RateLimiterPostgres;
}

export function createAttemptLimiters(pool: pg.Pool): AttemptLimiters {
  function createLimiter(
    keyPrefix: string,
    points: number,
  ): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'failed_attempts',
      tableCreated: true,
      duration: WINDOW_SECONDS,
      keyPrefix,
      points,
    });
  }

  return {
    account: createLimiter('account', MAX_FAILURES_PER_ACCOUNT),
    address: createLimiter('address', MAX_FAILURES_PER_ADDRESS),
  };
}

/**
 * Runs `attempt` unless `key` has reached its limit of wrong credentials. The attempt is
 * counted first and subtracted on success, so parallel requests cannot exceed the limit.
 */
export async function limitFailures<Result>(
  limiter: RateLimiterPostgres,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  // A digest fits the 255-character key column whatever the length of `key`.
  const keyDigest = computeDigest(key);
  const { consumedPoints, msBeforeNext } = await limiter.penalty(keyDigest);
  let isFailure = false;
  try {
    if (consumedPoints > limiter.points) {
      throw new ApiError(
        'too_many_attempts',
        `too many failed attempts; retry in ${Math.ceil(msBeforeNext / 1000)} seconds`,
      );
    }
    return await attempt();
  } catch (error) {
    isFailure =
      error instanceof ApiError &&
      (error.status === 401 || error.code === 'wrong_password');
    throw error;
  } finally {
    if (!isFailure) {
      await limiter.reward(keyDigest);
    }
  }
}
