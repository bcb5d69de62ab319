import { getDocumentFilePath } from '../../api/documents';
import { downloadResource } from '../downloadResource';
import { invalidateResources } from '../queries/queryClient';

// The document was removed, or has a newer version, since the list was fetched.
const STALE_LIST_STATUSES = [404, 409];

/**
 * Downloads document.version to path. Rejects unless the file has the size
 * that the list states; the caller then removes whatever is at path.
 *
 * @param {AbortSignal} options.signal
 * @param {Function} options.onProgress Called with a fraction from 0 to 1.
 */
export const transferFile = async (
  context,
  { document, path, signal, onProgress },
) => {
  try {
    await downloadResource(context, {
      url: getDocumentFilePath(document),
      path,
      signal,
      onProgress: byteCount => onProgress(byteCount / document.sizeBytes),
    });
  } catch (error) {
    if (STALE_LIST_STATUSES.includes(error.status)) {
      invalidateResources(context.account.queryClient, ['documents']);
    }
    throw error;
  }
  const sizeBytes = await context.platform.files.getSize(path);
  if (sizeBytes !== document.sizeBytes) {
    throw new Error(
      `Download has sizeBytes=${sizeBytes}, expected ${document.sizeBytes}`,
    );
  }
};
