import type {
  BackgroundFetch,
  BackgroundTask,
} from '../../../src/mobile/device/background-fetch';

export class FakeBackgroundFetch implements BackgroundFetch {
  private readonly tasks = new Set<BackgroundTask>();

  subscribe = (task: BackgroundTask): (() => void) => {
    this.tasks.add(task);
    return () => this.tasks.delete(task);
  };

  /** Runs the subscribed tasks without a timeout. */
  async runTasks(): Promise<void> {
    const { signal } = new AbortController();
    await Promise.all([...this.tasks].map(task => task(signal)));
  }
}
