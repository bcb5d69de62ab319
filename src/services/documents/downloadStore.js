import { createStore } from '../../utils/store';
import { createFileName } from './copyStore';
import { transferFile } from './transferFile';

/**
 * Downloads documents into copyStore, at most one transfer for each.
 * State by document id: `{progress}`, `{hasFailed: true}` or undefined.
 */
export const createDownloadStore = (context, copyStore) => {
  const { platform, account } = context;
  const store = createStore({});
  const transfers = new Map();

  const downloadCopy = async (document, { signal, onProgress }) => {
    const { id: documentId, version, mimeType } = document;
    const fileName = createFileName(mimeType);
    const path = copyStore.getPath(fileName);
    const shouldContinue = () => !signal.aborted && !account.isClosed;
    const isSaved = () =>
      copyStore.getState().copies?.[documentId]?.fileName === fileName;
    try {
      await copyStore.load();
      if (shouldContinue()) {
        await transferFile(context, { document, path, signal, onProgress });
      }
      if (shouldContinue()) {
        await copyStore.save({ documentId, version, mimeType, fileName });
      }
    } finally {
      if (!isSaved()) {
        await platform.files.remove(path);
      }
    }
    return isSaved();
  };

  const runTransfer = async (document, signal) => {
    const setStatus = status => {
      if (!signal.aborted) {
        store.setState({ [document.id]: status });
      }
    };
    const onProgress = progress => setStatus({ progress });
    onProgress(0);
    // A failure is shown to the user through `hasFailed`.
    const isSaved = await downloadCopy(document, { signal, onProgress }).catch(
      () => false,
    );
    if (!signal.aborted) {
      transfers.delete(document.id);
    }
    setStatus(isSaved ? undefined : { hasFailed: true });
    return isSaved;
  };

  /** Resolves once the transfer has removed its partial file. */
  const cancel = async documentId => {
    const transfer = transfers.get(documentId);
    transfers.delete(documentId);
    transfer?.controller.abort();
    store.setState({ [documentId]: undefined });
    await transfer?.result;
  };

  /** Resolves to whether the copy was saved; never rejects. Joins a transfer of the same version. */
  const start = document => {
    const { id, version } = document;
    if (transfers.get(id)?.version !== version) {
      cancel(id);
      const controller = new AbortController();
      const result = runTransfer(document, controller.signal);
      transfers.set(id, { version, controller, result });
    }
    return transfers.get(id).result;
  };

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    start,
    cancel,
    cancelWhere: isSelected =>
      Promise.all(Array.from(transfers.keys()).filter(isSelected).map(cancel)),
  };
};
