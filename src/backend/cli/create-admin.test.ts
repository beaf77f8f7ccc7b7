import { describe, expect } from 'vitest';
import { spawnBackendProcess } from '../../../tests/support/backend-process';
import { it as baseIt } from '../../../tests/support/fixtures/api-fixtures';
import { insertUser } from '../../../tests/support/records/core-records';

const INVITE_URL_AS_LAST_LINE = /\nhttps:\/\/standfast\.test\/invite#(\S+)\n$/;

const it = baseIt
  .extend(
    'runCreateAdmin',
    ({ server }) =>
      (...args: string[]) =>
        spawnBackendProcess('cli/create-admin.ts', server.environment, args)
          .result,
  )
  .extend(
    'acceptPrintedInvite',
    ({ anonymous }) =>
      (stdout: string) =>
        anonymous.post('/auth/invite/accept').send({
          token: INVITE_URL_AS_LAST_LINE.exec(stdout)?.[1],
          password: 'new-test-password',
        }),
  );

describe('create-admin', () => {
  it('prints an invite URL that signs in a new admin', async ({
    runCreateAdmin,
    acceptPrintedInvite,
  }) => {
    const { stdout } = await runCreateAdmin(
      '--email',
      'Sam@Standfast.test',
      '--name',
      'Sam Lee',
    );

    const response = await acceptPrintedInvite(stdout);

    expect(response.body.user).toMatchObject({
      role: 'admin',
      email: 'sam@standfast.test',
      displayName: 'Sam Lee',
    });
  });

  it('invites an existing admin again', async ({
    runCreateAdmin,
    acceptPrintedInvite,
    database,
  }) => {
    const admin = await insertUser(database, { role: 'admin' });

    const { stdout } = await runCreateAdmin(
      '--email',
      admin.email,
      '--name=Sam',
    );

    expect((await acceptPrintedInvite(stdout)).body.user.id).toBe(admin.id);
  });

  it('fails for the email of a user with another role', async ({
    runCreateAdmin,
    database,
  }) => {
    const { email } = await insertUser(database, { role: 'assessor' });

    expect(await runCreateAdmin('--email', email, '--name=Sam')).toEqual({
      exitCode: 1,
      stdout: '',
      stderr: `${email} belongs to a user who is not an active admin\n`,
    });
  });

  it('prints the usage when an option is missing', async ({
    runCreateAdmin,
  }) => {
    const { exitCode, stderr } = await runCreateAdmin('--name=Sam');

    expect(exitCode).toBe(1);
    expect(stderr).toContain('Usage: npm run create-admin');
  });
});
