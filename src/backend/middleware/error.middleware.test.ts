import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { it } from '../../../tests/support/fixtures/api-fixtures';

describe('error responses', () => {
  it.for(['{"email":', '[]', 'null'])(
    'returns 400 for the JSON body %s',
    async (body, { anonymous }) => {
      const response = await anonymous
        .post('/auth/login')
        .type('json')
        .send(body);

      expectError(response, 400, 'invalid_input', ['body']);
    },
  );

  it('returns 400 for a missing body', async ({ anonymous }) => {
    expectError(await anonymous.post('/auth/login'), 400, 'invalid_input', [
      'body',
    ]);
  });

  it('returns 413 for a JSON body over 100 KB', async ({ anonymous }) => {
    const response = await anonymous
      .post('/auth/login')
      .send({ email: 'a'.repeat(200_000) });

    expectError(response, 413, 'body_too_large', ['body']);
  });

  it('returns 400 for invalid percent-encoding', async ({ admin }) => {
    expectError(await admin.get('/assets/%E0'), 400, 'invalid_input', ['path']);
  });

  it('returns 404 for an unknown route', async ({ anonymous }) => {
    expectError(await anonymous.get('/buildings'), 404, 'not_found');
  });
});

describe('an unexpected database error', () => {
  it.beforeEach(async ({ database }) => {
    await sql`alter table assets add constraint never_archived check (not archived)`.execute(
      database,
    );
  });

  it.afterEach(async ({ database }) => {
    await sql`alter table assets drop constraint never_archived`.execute(
      database,
    );
  });

  it('returns 500 without its cause', async ({ admin, asset }) => {
    const response = await admin
      .patch(`/assets/${asset.id}`)
      .send({ archived: true });

    expectError(response, 500, 'internal_error');
    expect(response.text).not.toContain('never_archived');
  });

  it('is logged without the row', async ({ admin, asset, logLines }) => {
    logLines.length = 0;

    await admin.patch(`/assets/${asset.id}`).send({ archived: true });

    await expect
      .poll(() => logLines.join())
      .toContain('violates check constraint');
    expect(logLines.join()).not.toContain(asset.name);
  });
});
