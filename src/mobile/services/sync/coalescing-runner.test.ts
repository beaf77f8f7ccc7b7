import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createCoalescingRunner,
  type CoalescingRunner,
} from './coalescing-runner';

const RUN_DURATION_MS = 100;

let events: string[];
let runner: CoalescingRunner;

beforeEach(() => {
  vi.useFakeTimers();
  events = [];
  runner = createCoalescingRunner(async signal => {
    events.push('start');
    await new Promise(resolve => setTimeout(resolve, RUN_DURATION_MS));
    events.push(signal.aborted ? 'abort' : 'end');
  });
});

afterEach(() => {
  vi.useRealTimers();
});

async function startRun(): Promise<void> {
  void runner.requestRun();
  await vi.advanceTimersByTimeAsync(0);
}

describe('requestRun', () => {
  it('shares one later run among the calls made during a run', async () => {
    await startRun();

    void runner.requestRun();
    void runner.requestRun();
    await vi.runAllTimersAsync();

    expect(events).toEqual(['start', 'end', 'start', 'end']);
  });

  it('resolves after a run that started after the call', async () => {
    await startRun();

    void runner.requestRun().then(() => events.push('resolve'));
    await vi.runAllTimersAsync();

    expect(events).toEqual(['start', 'end', 'start', 'end', 'resolve']);
  });

  it('runs again after a run rejects', async () => {
    const runTask = vi
      .fn()
      .mockRejectedValueOnce(new Error('injected failure'));
    const failingRunner = createCoalescingRunner(runTask);
    await expect(failingRunner.requestRun()).rejects.toThrow(
      'injected failure',
    );

    await failingRunner.requestRun();

    expect(runTask).toHaveBeenCalledTimes(2);
  });
});

describe('scheduleRun', () => {
  it('replaces the run that was scheduled before', async () => {
    runner.scheduleRun(1000);
    runner.scheduleRun(5000);

    await vi.advanceTimersByTimeAsync(4999);
    expect(events).toEqual([]);

    await vi.advanceTimersByTimeAsync(1);
    expect(events).toEqual(['start']);
  });
});

describe('stop', () => {
  it('aborts the current run and waits for it', async () => {
    await startRun();

    void runner.stop().then(() => events.push('resolve'));
    await vi.runAllTimersAsync();

    expect(events).toEqual(['start', 'abort', 'resolve']);
  });

  it('prevents requested and scheduled runs', async () => {
    runner.scheduleRun(1000);

    await runner.stop();
    await runner.requestRun();

    expect(events).toEqual([]);
    expect(vi.getTimerCount()).toBe(0);
  });
});
