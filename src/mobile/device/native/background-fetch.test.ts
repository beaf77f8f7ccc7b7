import { setImmediate } from 'node:timers/promises';
import { AppState } from 'react-native';
import NativeBackgroundFetch from 'react-native-background-fetch';
import {
  createBackgroundFetch,
  registerHeadlessTask,
} from './background-fetch';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'fetch-task';
const library = jest.mocked(NativeBackgroundFetch);

function createPendingTask() {
  return jest.fn<Promise<void>, [AbortSignal]>(
    () => new Promise(() => undefined),
  );
}

function emitHeadlessEvent({ timeout }: { timeout: boolean }): void {
  const [processEvent] = library.registerHeadlessTask.mock.lastCall;
  void processEvent({ taskId: TASK_ID, timeout });
}

beforeEach(() => {
  jest.clearAllMocks();
  library.configure.mockResolvedValue(2);
});

describe.each([
  {
    name: 'a subscribed task',
    registerTask: task => createBackgroundFetch().subscribe(task),
    emitFetch: () => library.configure.mock.lastCall[1](TASK_ID),
    emitTimeout: () => library.configure.mock.lastCall[2](TASK_ID),
  },
  {
    name: 'a headless task',
    registerTask: registerHeadlessTask,
    emitFetch: () => emitHeadlessEvent({ timeout: false }),
    emitTimeout: () => emitHeadlessEvent({ timeout: true }),
  },
])('$name', ({ registerTask, emitFetch, emitTimeout }) => {
  it.each([
    ['resolves', () => Promise.resolve()],
    ['rejects', () => Promise.reject(new Error('disk full'))],
  ])('finishes when it %s', async (_outcome, task) => {
    registerTask(task);

    emitFetch();
    await setImmediate();

    expect(library.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('does not finish while it runs', async () => {
    registerTask(createPendingTask());

    emitFetch();
    await setImmediate();

    expect(library.finish).not.toHaveBeenCalled();
  });

  it('is aborted and finished by a timeout', () => {
    const task = createPendingTask();
    registerTask(task);
    emitFetch();

    emitTimeout();

    expect(task.mock.lastCall[0].aborted).toBe(true);
    expect(library.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('gets a new signal for the run after a timeout', () => {
    const task = createPendingTask();
    registerTask(task);
    emitFetch();
    emitTimeout();

    emitFetch();

    expect(task.mock.lastCall[0].aborted).toBe(false);
  });
});

it('schedules fetches that outlast termination and a reboot', () => {
  createBackgroundFetch().subscribe(jest.fn());

  expect(library.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('stays subscribed when configure rejects because background refresh is denied', async () => {
  library.configure.mockRejectedValue(new Error('1'));
  const task = createPendingTask();
  createBackgroundFetch().subscribe(task);
  await setImmediate();

  library.configure.mock.lastCall[1](TASK_ID);

  expect(task).toHaveBeenCalledTimes(1);
});

it('finishes without running a task that has unsubscribed', async () => {
  const task = createPendingTask();
  const unsubscribe = createBackgroundFetch().subscribe(task);

  unsubscribe();
  library.configure.mock.lastCall[1](TASK_ID);
  await setImmediate();

  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith(TASK_ID);
});

it('aborts a headless task when the app becomes active', () => {
  const task = createPendingTask();
  registerHeadlessTask(task);
  emitHeadlessEvent({ timeout: false });

  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(task.mock.lastCall[0].aborted).toBe(true);
});
