import { Mutex } from 'async-mutex';

export interface CoalescingRunner {
  /**
   * Resolves when a run that started after this call has finished. Runs never
   * overlap, and all calls made during one run share the next.
   */
  requestRun: () => Promise<void>;
  /** Requests a run after `delayMs`, in place of any scheduled earlier. */
  scheduleRun: (delayMs: number) => void;
  /** Prevents further runs, and resolves when the current one has finished. */
  stop: () => Promise<void>;
}

export function createCoalescingRunner(
  runTask: (signal: AbortSignal) => Promise<void>,
): CoalescingRunner {
  const mutex = new Mutex();
  const abortController = new AbortController();
  const { signal } = abortController;
  let nextRun: Promise<void> | null = null;
  let runTimer: ReturnType<typeof setTimeout> | undefined;

  function requestRun(): Promise<void> {
    nextRun ??= mutex.runExclusive(async () => {
      nextRun = null;
      if (!signal.aborted) {
        await runTask(signal);
      }
    });
    return nextRun;
  }

  return {
    requestRun,
    scheduleRun(delayMs) {
      clearTimeout(runTimer);
      runTimer = setTimeout(() => void requestRun(), delayMs);
    },
    async stop() {
      abortController.abort();
      await mutex.waitForUnlock();
      clearTimeout(runTimer);
    },
  };
}
