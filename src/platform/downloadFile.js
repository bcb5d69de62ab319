import BlobUtil from 'react-native-blob-util';

// Android downloads have no read timeout of their own.
export const IDLE_TIMEOUT_MS = 30000;

/**
 * Saves the response body at `path` for any HTTP status, error bodies included.
 * `result` rejects on a network failure, on `cancel()` and after
 * IDLE_TIMEOUT_MS without data; a partial file can remain at `path`.
 * `onProgress(receivedBytes, totalBytes)` gets -1 for an unknown total.
 */
export const downloadFile = ({ url, headers, path, onProgress }) => {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  const cancel = () => task.cancel();

  let idleTimer = setTimeout(cancel, IDLE_TIMEOUT_MS);
  task.progress((receivedBytes, totalBytes) => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(cancel, IDLE_TIMEOUT_MS);
    onProgress?.(receivedBytes, totalBytes);
  });

  const result = task
    .then(response => ({ status: response.info().status }))
    .finally(() => clearTimeout(idleTimer));
  return { result, cancel };
};
