import { ApiError } from '../api/errors';

/**
 * Saves the body of an authorised GET at path. On any failure it leaves no
 * file, and rejects with an ApiError.
 *
 * @param {string} options.url Relative to the server's address.
 * @param {AbortSignal} [options.signal]
 * @param {Function} [options.onProgress] Called with the number of bytes received.
 */
export const downloadResource = async (
  { platform: { files, server }, account },
  { url, path, signal, onProgress },
) => {
  const { result, cancel } = files.download({
    url: server.baseUrl + url,
    headers: { Authorization: `Bearer ${account.accessToken}` },
    path,
    onProgress,
  });
  signal?.addEventListener('abort', cancel);
  const { status } = await result.catch(() => ({ status: null }));
  signal?.removeEventListener('abort', cancel);

  if (status !== 200) {
    await files.remove(path);
    if (status === 401) {
      account.expire();
    }
    throw new ApiError({ status, code: status ? 'unknown' : 'unreachable' });
  }
};
