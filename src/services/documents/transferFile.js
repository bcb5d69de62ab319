import { getFileRequest } from '../../api/documents';
import { invalidateResources } from '../queryClient';

// The document was removed, or has a newer version, since the list was fetched.
const STALE_LIST_STATUSES = [404, 409];

/**
 * Downloads one version of document to path. Rejects unless the file is
 * complete; the caller then removes whatever is at path.
 *
 * @param {AbortSignal} options.signal
 * @param {Function} options.onProgress Called with a fraction from 0 to 1.
 */
export const transferFile = async (
  { platform: { files }, account },
  { document, path, signal, onProgress },
) => {
  const { result, cancel } = files.download({
    ...getFileRequest(account.http, document),
    path,
    onProgress: byteCount => onProgress(byteCount / document.sizeBytes),
  });
  signal.addEventListener('abort', cancel);
  const { status } = await result.finally(() =>
    signal.removeEventListener('abort', cancel),
  );

  if (status === 401) {
    account.expire();
  } else if (STALE_LIST_STATUSES.includes(status)) {
    invalidateResources(account.queryClient, ['documents']);
  }
  if (status !== 200) {
    throw new Error(`Download failed with status=${status}`);
  }
  const sizeBytes = await files.getSize(path);
  if (sizeBytes !== document.sizeBytes) {
    throw new Error(
      `Download has sizeBytes=${sizeBytes}, expected ${document.sizeBytes}`,
    );
  }
};
