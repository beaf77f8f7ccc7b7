/** Must settle promptly once `signal` aborts. */
export type BackgroundTask = (signal: AbortSignal) => Promise<void>;

export interface BackgroundFetch {
  /**
   * Runs `task` whenever the operating system grants background time, and aborts
   * it when that time ends. Returns the function that unsubscribes.
   */
  subscribe: (task: BackgroundTask) => () => void;
}
