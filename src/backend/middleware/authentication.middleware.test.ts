import { decodeJwt, SignJWT } from 'jose';
import { describe } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { MINUTE_MS } from '../../../tests/support/time';
import { updateUser } from '../models/user.model';

describe('an access token', () => {
  it('expires after 15 minutes', async ({ server, admin }) => {
    server.clock.advanceTime(15 * MINUTE_MS);

    expectError(await admin.get('/events'), 401, 'invalid_token');
  });

  it('expires although it has been verified before', async ({
    server,
    admin,
  }) => {
    await admin.get('/events').expect(200);

    server.clock.advanceTime(15 * MINUTE_MS);

    expectError(await admin.get('/events'), 401, 'invalid_token');
  });

  it('is rejected when signed with another secret', async ({
    anonymous,
    admin,
  }) => {
    const accessToken = await new SignJWT(decodeJwt(admin.accessToken))
      .setProtectedHeader({ alg: 'HS256' })
      .sign(Buffer.from('another-secret-of-at-least-32-characters'));

    const response = await anonymous
      .get('/events')
      .auth(accessToken, { type: 'bearer' });

    expectError(response, 401, 'invalid_token');
  });

  it('stops working when its user is disabled', async ({ database, admin }) => {
    await updateUser(database, admin.user.id, { active: false });

    expectError(await admin.get('/events'), 401, 'invalid_token');
  });

  it("stops working when its user's firm is disabled", async ({
    database,
    contractorLead,
  }) => {
    await database.updateTable('contractors').set({ active: false }).execute();

    expectError(await contractorLead.get('/events'), 401, 'invalid_token');
  });

  it("has its user's current role", async ({ database, admin, event }) => {
    await updateUser(database, admin.user.id, { role: 'assessor' });

    expectError(
      await admin.post(`/events/${event.id}/close`),
      403,
      'forbidden',
    );
  });
});
