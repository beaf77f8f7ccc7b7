import { describe, expect, onTestFinished, vi } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { postLogin } from '../../../tests/support/api/requests';
import { it as baseIt } from '../../../tests/support/fixtures/api-fixtures';
import { insertUser } from '../../../tests/support/records/core-records';
import { createTestServer } from '../../../tests/support/test-server';
import { MINUTE_MS } from '../../../tests/support/time';
import {
  MAX_FAILURES_PER_ACCOUNT,
  MAX_FAILURES_PER_ADDRESS,
} from './attempt-limits';
import { computeDigest } from './digest';

const LOOPBACK_KEY = computeDigest('127.0.0.1');

const it = baseIt.extend('lockedEmail', async ({ server, database }) => {
  const { email } = await insertUser(database);
  for (let iteration = 0; iteration < MAX_FAILURES_PER_ACCOUNT; iteration++) {
    await postLogin(server, email, 'wrong').expect(401);
  }
  return email;
});

describe('the limit per account and address', () => {
  it('returns 429 even for the right password', async ({
    server,
    lockedEmail,
  }) => {
    expectError(await postLogin(server, lockedEmail), 429, 'too_many_attempts');
  });

  it('does not apply to the account at another address', async ({
    server,
    lockedEmail,
  }) => {
    await postLogin(server, lockedEmail)
      .set('X-Forwarded-For', '192.0.2.7')
      .expect(200);
  });

  it('does not apply to another account at the address', async ({
    server,
    database,
    lockedEmail,
  }) => {
    const colleague = await insertUser(database, {
      email: `other.${lockedEmail}`,
    });

    await postLogin(server, colleague.email).expect(200);
  });

  it('ends after 15 minutes', async ({ server, lockedEmail }) => {
    vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
    onTestFinished(() => {
      vi.useRealTimers();
    });

    await postLogin(server, lockedEmail).expect(200);
  });

  it('does not count successful logins', async ({ server, admin }) => {
    for (
      let iteration = 0;
      iteration <= MAX_FAILURES_PER_ACCOUNT;
      iteration++
    ) {
      await postLogin(server, admin.user.email).expect(200);
    }
  });

  it('holds for parallel attempts', async ({ server, admin }) => {
    const responses = await Promise.all(
      Array.from({ length: 25 }, () =>
        postLogin(server, admin.user.email, 'wrong'),
      ),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(
      MAX_FAILURES_PER_ACCOUNT,
    );
  });
});

describe('the limit per address', () => {
  it('counts wrong invite codes', async ({ server, anonymous }) => {
    const body = { token: 'AAAA-AAAA-AAAA', password: 'new-test-password' };
    const limiter = server.dependencies.attemptLimiters.address;
    await limiter.penalty(LOOPBACK_KEY, MAX_FAILURES_PER_ADDRESS - 1);

    await anonymous.post('/auth/invite/accept').send(body).expect(401);
    await anonymous.post('/auth/invite/accept').send(body).expect(429);
  });

  it('ignores X-Forwarded-For unless TRUST_PROXY is set', async () => {
    const server = await createTestServer();
    onTestFinished(server.close);
    const limiter = server.dependencies.attemptLimiters.address;
    await limiter.penalty(LOOPBACK_KEY, MAX_FAILURES_PER_ADDRESS);

    await postLogin(server, 'alex@standfast.test')
      .set('X-Forwarded-For', '192.0.2.7')
      .expect(429);
  });
});
