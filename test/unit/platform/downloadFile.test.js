import BlobUtil from 'react-native-blob-util';

import {
  downloadFile,
  IDLE_TIMEOUT_MS,
} from '../../../src/platform/downloadFile';

jest.mock('react-native-blob-util', () => ({ config: jest.fn() }));

const REQUEST = {
  url: 'https://example.org/documents/1/file',
  headers: { Authorization: 'Bearer abc' },
  path: '/private/1.part',
};

/** Mocks the library's task: a promise with `progress` and `cancel`. */
const mockTask = () => {
  const controls = {};
  const task = new Promise((resolve, reject) => {
    controls.respond = status => resolve({ info: () => ({ status }) });
    controls.cancel = jest.fn(() => reject(new Error('canceled')));
  });
  task.cancel = controls.cancel;
  task.progress = listener => {
    controls.reportProgress = listener;
    return task;
  };
  controls.fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({ fetch: controls.fetch });
  return controls;
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('streams an authenticated GET to the path', () => {
  const task = mockTask();

  downloadFile(REQUEST);

  expect(BlobUtil.config).toHaveBeenCalledWith({ path: REQUEST.path });
  expect(task.fetch).toHaveBeenCalledWith('GET', REQUEST.url, REQUEST.headers);
});

test.each([200, 401, 500])('resolves with status %i', async status => {
  const task = mockTask();
  const { result } = downloadFile(REQUEST);

  task.respond(status);

  expect(await result).toEqual({ status });
});

test('reports received and total bytes', () => {
  const task = mockTask();
  const onProgress = jest.fn();
  downloadFile({ ...REQUEST, onProgress });

  task.reportProgress(10, 40);

  expect(onProgress).toHaveBeenCalledWith(10, 40);
});

test('rejects on cancel', async () => {
  mockTask();
  const { result, cancel } = downloadFile(REQUEST);

  cancel();

  await expect(result).rejects.toThrow('canceled');
});

test('cancels a download that receives no data', async () => {
  mockTask();
  const { result } = downloadFile(REQUEST);

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  await expect(result).rejects.toThrow('canceled');
});

test('does not cancel a slow download that receives data', () => {
  const task = mockTask();
  downloadFile(REQUEST);

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  task.reportProgress(10, 40);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(task.cancel).not.toHaveBeenCalled();
});

test('clears the idle timer on completion', async () => {
  const task = mockTask();
  const { result } = downloadFile(REQUEST);

  task.respond(200);
  await result;

  expect(jest.getTimerCount()).toBe(0);
});
