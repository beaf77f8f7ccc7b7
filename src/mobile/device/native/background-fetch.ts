import { AppState } from 'react-native';
import NativeBackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';
import type { BackgroundFetch, BackgroundTask } from '../background-fetch';

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes; the shortest interval that either platform allows.
  minimumFetchInterval: 15,
  // The remaining options apply only to Android.
  requiredNetworkType: NativeBackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

interface TaskRunner {
  runTask: (taskId: string) => Promise<void>;
  abortTask: () => void;
  expireTask: (taskId: string) => void;
}

/** The system throttles an app that does not call `finish`, so every outcome calls it. */
function createTaskRunner(task: BackgroundTask): TaskRunner {
  let abortController = new AbortController();
  return {
    async runTask(taskId) {
      abortController = new AbortController();
      await Promise.allSettled([task(abortController.signal)]);
      NativeBackgroundFetch.finish(taskId);
    },
    abortTask: () => abortController.abort(),
    expireTask(taskId) {
      abortController.abort();
      NativeBackgroundFetch.finish(taskId);
    },
  };
}

export function createBackgroundFetch(): BackgroundFetch {
  const tasks = new Set<BackgroundTask>();
  const runner = createTaskRunner(async signal => {
    await Promise.all([...tasks].map(task => task(signal)));
  });

  return {
    subscribe(task) {
      tasks.add(task);
      // iOS delivers the event that launched the app as soon as `configure` is called,
      // and rejects when the user has turned Background App Refresh off.
      NativeBackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => void runner.runTask(taskId),
        runner.expireTask,
      ).catch(() => undefined);
      return () => tasks.delete(task);
    },
  };
}

/** Android runs `task`, in place of the subscribers, while the app has no activity. */
export function registerHeadlessTask(task: BackgroundTask): void {
  const runner = createTaskRunner(task);
  NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      runner.expireTask(taskId);
    } else {
      await runner.runTask(taskId);
    }
  });
  // A new activity stays on its launch screen until `task` releases `sessionMutex`.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      runner.abortTask();
    }
  });
}
