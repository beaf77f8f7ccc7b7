import { describe, expect } from 'vitest';
import { backUpDatabase } from '../support/database/backup';
import { it } from '../support/fixtures/sync-fixtures';
import { insertUser, TEST_PASSWORD } from '../support/records/core-records';
import { listServerPhotos } from '../support/records/server-queries';

describe('work that a restore lost is sent at the next sign-in', () => {
  it('of a user who had signed out', async ({
    phone,
    saveAssessment,
    database,
    assessor,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const { id } = await saveAssessment({ photoCount: 1 });
    await phone.signOut();
    await restoreBackup();

    await phone.signIn(assessor.user);

    expect(await listServerPhotos(database)).toMatchObject([
      { ownerId: id, authorId: assessor.user.id },
    ]);
  });

  it('of a user whose refresh token is newer than the backup', async ({
    phone,
    saveAssessment,
    database,
    assessor,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    // Each launch rotates the refresh token.
    await phone.restartApp();
    const { id } = await saveAssessment({ photoCount: 1 });
    await restoreBackup();
    await phone.restartApp();
    expect(phone.sessionState).toMatchObject({
      status: 'signedOut',
      revocation: { code: 'invalid_token' },
    });

    await phone.signIn(assessor.user);

    expect(await listServerPhotos(database)).toMatchObject([{ ownerId: id }]);
  });

  it('of a newer account that an admin creates again with the id in the log', async ({
    openPhone,
    target,
    database,
    admin,
    logLines,
  }) => {
    const restoreBackup = await backUpDatabase(database);
    const email = 'interstate.engineer@standfast.test';
    const phone = await openPhone(
      await insertUser(database, { role: 'assessor', email }),
    );
    const { id } = await phone.saveAssessment({ ...target, photoCount: 1 });
    await restoreBackup();
    await phone.syncFully();

    const { userId } = logLines
      .map(line => JSON.parse(line))
      .find(entry => entry.email === email);
    const { body } = await admin
      .post('/users')
      .send({ id: userId, email, displayName: 'Sam Lee', role: 'assessor' })
      .expect(201);
    await phone.sessionManager.acceptInvite({
      token: new URL(body.inviteUrl).hash.slice(1),
      password: TEST_PASSWORD,
    });
    await phone.network.waitUntilIdle();

    expect(await listServerPhotos(database)).toMatchObject([
      { ownerId: id, authorId: userId },
    ]);
  });
});
