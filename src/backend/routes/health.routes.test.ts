import { pino } from 'pino';
import supertest from 'supertest';
import { describe, onTestFinished } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { createTestDatabase } from '../../../tests/support/database/test-database';
import { it } from '../../../tests/support/fixtures/api-fixtures';
import { createTestServer } from '../../../tests/support/test-server';

describe('GET /health', () => {
  it('returns 200 when the database answers', async ({ anonymous }) => {
    await anonymous.get('/health').expect(200, { status: 'ok' });
  });

  it('returns 503 when the database is unavailable', async () => {
    const testDatabase = await createTestDatabase();
    const server = await createTestServer({
      environment: { DATABASE_URL: testDatabase.url },
      logger: pino({ enabled: false }),
    });
    onTestFinished(server.close);
    await testDatabase.drop();

    const response = await supertest(server.url).get('/health');

    expectError(response, 503, 'service_unavailable');
  });
});
