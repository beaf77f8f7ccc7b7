import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { postLogin } from '../../../tests/support/api/requests';
import { it as baseIt } from '../../../tests/support/fixtures/api-fixtures';
import {
  insertContractor,
  insertUser,
} from '../../../tests/support/records/core-records';
import { DAY_MS } from '../../../tests/support/time';
import { updateUser } from '../models/user.model';

const it = baseIt.extend(
  'postRefresh',
  ({ anonymous }) =>
    (refreshToken: string) =>
      anonymous.post('/auth/refresh').send({ refreshToken }),
);

describe('POST /auth/login', () => {
  it('returns tokens and the user', async ({ server, database }) => {
    const user = await insertUser(database);

    const response = await postLogin(server, user.email);

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user,
    });
  });

  it('ignores letter case and surrounding spaces in the email', async ({
    server,
    database,
  }) => {
    await insertUser(database, { email: 'alex@standfast.test' });

    await postLogin(server, ' Alex@Standfast.TEST ').expect(200);
  });

  it('gives a wrong password and an unknown email the same response', async ({
    server,
    admin,
  }) => {
    const response = await postLogin(server, admin.user.email, 'wrong');

    expectError(response, 401, 'invalid_credentials');
    await postLogin(server, 'nobody@standfast.test').expect(401, response.body);
  });

  it('returns 401 before the user has accepted an invite', async ({
    server,
    database,
  }) => {
    const { email } = await insertUser(database, { passwordHash: null });

    expectError(await postLogin(server, email), 401, 'invalid_credentials');
  });

  it('reveals a disabled account only for the right password', async ({
    server,
    database,
  }) => {
    const { email } = await insertUser(database, { active: false });

    await postLogin(server, email, 'wrong').expect(401);
    expectError(await postLogin(server, email), 403, 'account_disabled');
  });

  it('returns 403 for a user of a disabled firm', async ({
    server,
    database,
  }) => {
    const firm = await insertContractor(database, { active: false });
    const { email } = await insertUser(database, {
      role: 'tradeStaff',
      contractorId: firm.id,
    });

    expectError(await postLogin(server, email), 403, 'account_disabled');
  });

  it('returns 400 for an invalid email', async ({ server }) => {
    expectError(await postLogin(server, 'alex'), 400, 'invalid_input', [
      'email',
    ]);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new refresh token and a valid access token', async ({
    postRefresh,
    server,
    anonymous,
    admin,
  }) => {
    server.clock.advanceTime(DAY_MS);

    const { body } = await postRefresh(admin.refreshToken);

    expect(body.refreshToken).not.toBe(admin.refreshToken);
    await anonymous
      .get('/events')
      .auth(body.accessToken, { type: 'bearer' })
      .expect(200);
  });

  it('accepts a token again while its successor is unused', async ({
    postRefresh,
    admin,
  }) => {
    await postRefresh(admin.refreshToken);

    await postRefresh(admin.refreshToken).expect(200);
  });

  it('rejects a token once its successor is used', async ({
    postRefresh,
    admin,
  }) => {
    const { body: successor } = await postRefresh(admin.refreshToken);
    await postRefresh(successor.refreshToken);

    expectError(await postRefresh(admin.refreshToken), 401, 'invalid_token');
  });

  it('keeps whichever of two successors is used first', async ({
    postRefresh,
    admin,
  }) => {
    const { body: first } = await postRefresh(admin.refreshToken);
    const { body: second } = await postRefresh(admin.refreshToken);

    await postRefresh(first.refreshToken).expect(200);
    await postRefresh(second.refreshToken).expect(401);
  });

  it('rejects a token that is unused for 90 days', async ({
    postRefresh,
    server,
    admin,
  }) => {
    server.clock.advanceTime(90 * DAY_MS);

    expectError(await postRefresh(admin.refreshToken), 401, 'invalid_token');
  });

  it('counts the 90 days from the last use', async ({
    postRefresh,
    server,
    admin,
  }) => {
    server.clock.advanceTime(89 * DAY_MS);
    await postRefresh(admin.refreshToken);
    server.clock.advanceTime(89 * DAY_MS);

    await postRefresh(admin.refreshToken).expect(200);
  });

  it('returns 403 for a disabled user', async ({
    postRefresh,
    database,
    admin,
  }) => {
    await updateUser(database, admin.user.id, { active: false });

    expectError(await postRefresh(admin.refreshToken), 403, 'account_disabled');
  });

  it('returns 400 for an empty token', async ({ postRefresh }) => {
    expectError(await postRefresh(''), 400, 'invalid_input', ['refreshToken']);
  });

  it('stores only hashes of tokens', async ({
    postRefresh,
    database,
    admin,
  }) => {
    await postRefresh(admin.refreshToken);

    const rows = await database
      .selectFrom('refreshTokens')
      .selectAll()
      .execute();

    expect(rows).toHaveLength(2);
    expect(JSON.stringify(rows)).not.toContain(admin.refreshToken);
  });
});

describe('POST /auth/logout', () => {
  it('revokes every token of the sign-in', async ({ postRefresh, admin }) => {
    const { refreshToken } = admin;
    const { body: successor } = await postRefresh(refreshToken);

    await admin.post('/auth/logout').send({ refreshToken }).expect(204);

    await postRefresh(refreshToken).expect(401);
    await postRefresh(successor.refreshToken).expect(401);
    await admin.get('/events').expect(401);
  });

  it("keeps the user's sign-in on another phone", async ({
    postRefresh,
    server,
    admin,
  }) => {
    const { body: otherSignIn } = await postLogin(server, admin.user.email);

    await admin.post('/auth/logout').send({ refreshToken: admin.refreshToken });

    await postRefresh(otherSignIn.refreshToken).expect(200);
  });

  it('returns 204 for an unknown token', async ({ anonymous }) => {
    await anonymous
      .post('/auth/logout')
      .send({ refreshToken: 'unknown' })
      .expect(204);
  });
});
