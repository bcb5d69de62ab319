import BackgroundFetch from 'react-native-background-fetch';

import { createBackgroundFetch } from '../../../src/platform/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
  finish: jest.fn(),
}));

const registerTask = async task => {
  await createBackgroundFetch().registerTask(task);
  const [configuration, onEvent, onTimeout] =
    BackgroundFetch.configure.mock.lastCall;
  const [onHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { configuration, onEvent, onTimeout, onHeadlessEvent };
};

beforeEach(() => jest.clearAllMocks());

test('keeps fetching after termination and reboot', async () => {
  const { configuration } = await registerTask(jest.fn());

  expect(configuration).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('finishes a headless event after its task', async () => {
  const task = jest.fn(async () => BackgroundFetch.finish.mock.calls.length);
  const { onHeadlessEvent } = await registerTask(task);

  await onHeadlessEvent({ taskId: 'fetch', timeout: false });

  expect(await task.mock.results[0].value).toBe(0);
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes an event whose task rejects', async () => {
  const { onEvent } = await registerTask(() => Promise.reject(new Error('io')));

  await expect(onEvent('fetch')).rejects.toThrow('io');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes on timeout without running the task', async () => {
  const task = jest.fn();
  const { onTimeout, onHeadlessEvent } = await registerTask(task);

  onTimeout('first');
  await onHeadlessEvent({ taskId: 'second', timeout: true });

  expect(BackgroundFetch.finish.mock.calls).toEqual([['first'], ['second']]);
  expect(task).not.toHaveBeenCalled();
});
