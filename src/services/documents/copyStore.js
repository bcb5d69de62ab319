import { v4 as createUuid } from 'uuid';

import {
  deleteAllDocumentCopies,
  deleteDocumentCopy,
  listDocumentCopies,
  saveDocumentCopy,
} from '../../database/documentCopies';
import { createSerialQueue } from '../../utils/serialQueue';
import { createStore } from '../../utils/store';

const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/png': 'png',
  'image/jpeg': 'jpg',
};

/** Returns a name that no other download has, so that a copy is never overwritten. */
export const createFileName = mimeType =>
  `${createUuid()}.${EXTENSIONS[mimeType]}`;

/**
 * The account's verified copies. A file counts only once its row is saved.
 * State: `copies` by document id, or null until `load` has finished.
 */
export const createCopyStore = ({ platform: { files }, account }) => {
  const { database } = account;
  const directory = `${files.privateDirectory}/documents-${account.userId}`;
  const store = createStore({ copies: null });
  const enqueue = createSerialQueue();

  const getPath = fileName => `${directory}/${fileName}`;

  // Drops the rows that have no file, and the files of interrupted downloads.
  const readCopies = async () => {
    await files.makeDirectory(directory);
    const fileNames = await files.list(directory);
    const rows = await listDocumentCopies(database);
    const copies = rows.filter(row => fileNames.includes(row.fileName));
    for (const fileName of fileNames) {
      if (!copies.some(copy => copy.fileName === fileName)) {
        await files.remove(getPath(fileName));
      }
    }
    return Object.fromEntries(copies.map(copy => [copy.documentId, copy]));
  };

  const enqueueWithCopies = task =>
    enqueue(async () => {
      if (!account.isClosed) {
        const copies = store.getState().copies ?? (await readCopies());
        store.setState({ copies });
        await task(copies);
      }
    });

  /** Makes copy the document's file, and only then removes the one that it replaces. */
  const save = copy =>
    enqueueWithCopies(async copies => {
      await saveDocumentCopy(database, copy);
      store.setState({ copies: { ...copies, [copy.documentId]: copy } });
      const replacedCopy = copies[copy.documentId];
      if (replacedCopy) {
        await files.remove(getPath(replacedCopy.fileName));
      }
    });

  const removeWhere = isSelected =>
    enqueueWithCopies(async copies => {
      for (const documentId of Object.keys(copies).filter(isSelected)) {
        const { [documentId]: copy, ...others } = store.getState().copies;
        await files.remove(getPath(copy.fileName));
        store.setState({ copies: others });
        await deleteDocumentCopy(database, documentId);
      }
    });

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getPath,
    load: () => enqueueWithCopies(() => {}),
    save,
    removeWhere,
    clear: () =>
      enqueue(async () => {
        await files.remove(directory);
        await deleteAllDocumentCopies(database);
      }),
  };
};
