import { afterEach, beforeEach, describe, expect, vi } from 'vitest';
import { it } from '../../../../tests/support/fixtures/offline-fixtures';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('without any trigger, the sync engine', () => {
  it('retries an item as soon as each delay has elapsed', async ({
    phone,
    target,
  }) => {
    await phone.saveAssessment(target);

    for (const [index, delayMs] of [
      5_000, 30_000, 120_000, 600_000,
    ].entries()) {
      await vi.advanceTimersByTimeAsync(delayMs);

      expect(await phone.listQueue()).toMatchObject([
        { attemptCount: index + 2, lastAttemptAt: new Date().toISOString() },
      ]);
    }
  });

  it('contacts the server every 30 s', async ({ phone }) => {
    // Without a server, each run ends at its token refresh.
    const countRuns = () => phone.network.countRequests('POST /auth/refresh');
    const initialRunCount = countRuns();

    await vi.advanceTimersByTimeAsync(90_000);

    expect(countRuns()).toBe(initialRunCount + 3);
  });
});
