import { describe, expect } from 'vitest';
import { expectError } from '../../../tests/support/api/assertions';
import { pullChangePage } from '../../../tests/support/api/requests';
import { spawnBackendProcess } from '../../../tests/support/backend-process';
import { it } from '../../../tests/support/fixtures/api-fixtures';

describe('rotate-generation', () => {
  it('invalidates the cursors that a running server has issued', async ({
    server,
    assessor,
  }) => {
    const { nextCursor } = await pullChangePage(assessor);

    const { exitCode } = await spawnBackendProcess(
      'cli/rotate-generation.ts',
      server.environment,
    ).result;

    expect(exitCode).toBe(0);
    expectError(
      await assessor.get('/sync/changes').query({ since: nextCursor }),
      410,
      'cursor_generation_changed',
      ['since'],
    );
  });
});
