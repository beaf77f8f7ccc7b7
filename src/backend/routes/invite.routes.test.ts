import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { postLogin } from '../../../tests/support/api/requests';
import { it as baseIt } from '../../../tests/support/fixtures/api-fixtures';
import { TEST_PASSWORD } from '../../../tests/support/records/core-records';
import { DAY_MS } from '../../../tests/support/time';
import { updateUser } from '../models/user.model';
import { createInvite } from '../services/invite.service';

const NEW_PASSWORD = 'new-test-password';

const it = baseIt
  .extend('invite', ({ database, assessor }) =>
    createInvite(database, assessor.user.id, new Date()),
  )
  .extend(
    'postAcceptance',
    ({ anonymous }) =>
      (token: string, password = NEW_PASSWORD) =>
        anonymous.post('/auth/invite/accept').send({ token, password }),
  );

describe('POST /auth/invite/accept', () => {
  it('signs the user in', async ({
    postAcceptance,
    invite,
    anonymous,
    assessor,
  }) => {
    const { body } = await postAcceptance(invite.code);

    expect(body.user.id).toBe(assessor.user.id);
    await anonymous
      .get('/events')
      .auth(body.accessToken, { type: 'bearer' })
      .expect(200);
  });

  it('replaces the password', async ({
    postAcceptance,
    invite,
    server,
    assessor,
  }) => {
    await postAcceptance(invite.code);

    await postLogin(server, assessor.user.email, NEW_PASSWORD).expect(200);
    await postLogin(server, assessor.user.email, TEST_PASSWORD).expect(401);
  });

  it("revokes the user's earlier sign-ins", async ({
    postAcceptance,
    invite,
    assessor,
  }) => {
    const { refreshToken } = assessor;

    await postAcceptance(invite.code);

    await assessor.post('/auth/refresh').send({ refreshToken }).expect(401);
  });

  it.for(['', ' ', ' – '])(
    'accepts a lower-case code with %j between its groups',
    async (separator, { postAcceptance, invite }) => {
      const typedCode = invite.code.toLowerCase().replaceAll('-', separator);

      await postAcceptance(typedCode).expect(200);
    },
  );

  it('accepts one of two parallel uses', async ({ postAcceptance, invite }) => {
    const responses = await Promise.all([
      postAcceptance(invite.code),
      postAcceptance(invite.code),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  it('returns 401 after 7 days', async ({ postAcceptance, invite, server }) => {
    server.clock.advanceTime(7 * DAY_MS);

    expectError(await postAcceptance(invite.code), 401, 'invalid_invite', [
      'token',
    ]);
  });

  it('returns 401 once a newer invite exists', async ({
    postAcceptance,
    invite,
    database,
    assessor,
  }) => {
    await createInvite(database, assessor.user.id, new Date());

    await postAcceptance(invite.code).expect(401);
  });

  it('returns 403 for a disabled user', async ({
    postAcceptance,
    invite,
    database,
    assessor,
  }) => {
    await updateUser(database, assessor.user.id, { active: false });

    expectError(await postAcceptance(invite.code), 403, 'account_disabled');
  });

  it('returns 400 for a password of 9 characters', async ({
    postAcceptance,
    invite,
  }) => {
    const response = await postAcceptance(invite.code, '123456789');

    expectError(response, 400, 'invalid_input', ['password']);
  });

  it('logs no password, token or invite code', async ({
    postAcceptance,
    invite,
    assessor,
    logLines,
  }) => {
    const { body } = await postAcceptance(invite.code);
    await assessor.get('/assets');

    await expect.poll(() => logLines.join()).toContain('"path":"/assets"');
    const secrets = [
      TEST_PASSWORD,
      NEW_PASSWORD,
      invite.code,
      assessor.accessToken,
      body.refreshToken,
    ];
    expect(secrets.filter(secret => logLines.join().includes(secret))).toEqual(
      [],
    );
  });
});

describe('GET /invite', () => {
  it('serves a page that links to the app', async ({ anonymous }) => {
    const response = await anonymous.get('/invite');

    expect(response.type).toBe('text/html');
    expect(response.text).toContain('standfast://invite/');
  });
});
