import { sql } from 'kysely';
import { describe, expect, onTestFinished } from 'vitest';
import { it } from '../../tests/support/fixtures/api-fixtures';
import { TEST_PASSWORD } from '../../tests/support/records/core-records';
import { createLogger } from './logger';
import { computeDigest } from './security/digest';
import { createInvite } from './services/invite.service';

const SECRET = 'K7QM-2XRD-9WFT';

describe('the log', () => {
  it('holds an error’s code and cause, and none of its other properties', () => {
    const lines: string[] = [];
    const cause = Object.assign(new Error('parser failed'), { body: SECRET });
    const error = Object.assign(new Error('query failed', { cause }), {
      code: '22P02',
      detail: SECRET,
      where: `unnamed portal parameter $1 = '${SECRET}'`,
      client: { password: SECRET },
    });

    createLogger({ write: line => lines.push(line) }).error({ err: error });

    expect(JSON.parse(lines.join()).err).toMatchObject({
      code: '22P02',
      message: 'query failed: parser failed',
    });
    expect(lines.join()).not.toContain(SECRET);
  });

  it('holds no credential when a write of one fails', async ({
    database,
    assessor,
    logLines,
  }) => {
    const newPassword = 'new-test-password';
    const { user, accessToken, refreshToken } = assessor;
    const { code } = await createInvite(database, user.id, new Date());
    for (const table of [sql.table('users'), sql.table('refresh_tokens')]) {
      await sql`alter table ${table} add constraint injected_fault check (false) not valid`.execute(
        database,
      );
      onTestFinished(async () => {
        await sql`alter table ${table} drop constraint injected_fault`.execute(
          database,
        );
      });
    }
    const bodiesByPath = {
      '/auth/login': { email: user.email, password: TEST_PASSWORD },
      '/auth/refresh': { refreshToken },
      '/auth/invite/accept': { token: code, password: newPassword },
      '/auth/password': { currentPassword: TEST_PASSWORD, newPassword },
    };

    for (const [path, body] of Object.entries(bodiesByPath)) {
      await assessor.post(path).send(body).expect(500);
    }

    await expect
      .poll(() => logLines.filter(line => line.includes('injected_fault')))
      .toHaveLength(4);
    for (const secret of [
      TEST_PASSWORD,
      newPassword,
      '$argon2',
      code,
      accessToken,
      refreshToken,
      computeDigest(refreshToken),
    ]) {
      expect(logLines.join()).not.toContain(secret);
    }
  });

  it('holds no password from a malformed body', async ({
    anonymous,
    logLines,
  }) => {
    logLines.length = 0;

    await anonymous
      .post('/auth/login')
      .type('json')
      .send(`{"password":${SECRET}}`)
      .expect(400);

    await expect.poll(() => logLines).toHaveLength(1);
    expect(logLines.join()).not.toContain(SECRET);
  });

  it.for(['/invite%23', '/invite/', '/invite?code='])(
    'holds no invite code that follows %s',
    async (prefix, { anonymous, logLines }) => {
      logLines.length = 0;

      await anonymous.get(prefix + SECRET);

      await expect.poll(() => logLines).toHaveLength(1);
      expect(logLines.join()).not.toContain(SECRET);
    },
  );
});
