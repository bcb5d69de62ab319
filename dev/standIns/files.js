import { decodeBase64, encodeBase64 } from './base64';
import { createDownloader } from './downloadFile';
import { listKeys } from './storage';

const PRIVATE_DIRECTORY = '/library/private';
const EXPORTS_DIRECTORY = '/cache/exports';
const KEY_PREFIX = 'file:';
// Stored instead of base64 content, which never contains "<".
const DIRECTORY_MARKER = '<directory>';

const getParent = path => path.slice(0, path.lastIndexOf('/'));

/** A synchronous file system with one `storage` entry per path. */
const createFileSystem = storage => {
  const getEntry = path => storage.getItem(KEY_PREFIX + path) ?? null;

  const requireEntry = path => {
    const entry = getEntry(path);
    if (entry === null) {
      throw new Error(`ENOENT: no such file or directory, path=${path}`);
    }
    return entry;
  };

  const listDescendants = directory =>
    listKeys(storage)
      .filter(key => key.startsWith(`${KEY_PREFIX}${directory}/`))
      .map(key => key.slice(KEY_PREFIX.length));

  const setEntry = (path, entry) => {
    if (getParent(path)) {
      setEntry(getParent(path), DIRECTORY_MARKER);
    }
    storage.setItem(KEY_PREFIX + path, entry);
  };

  const removeEntry = path =>
    [path, ...listDescendants(path)].forEach(removedPath =>
      storage.removeItem(KEY_PREFIX + removedPath),
    );

  return { getEntry, requireEntry, listDescendants, setEntry, removeEntry };
};

export const createFiles = ({ storage, server }) => {
  const { getEntry, requireEntry, listDescendants, setEntry, removeEntry } =
    createFileSystem(storage);
  let isDiskFull = false;

  const readBytes = path => decodeBase64(requireEntry(path));
  const writeBytes = (path, bytes) => {
    if (isDiskFull) {
      throw new Error(`ENOSPC: no space left on device, path=${path}`);
    }
    setEntry(path, encodeBase64(bytes));
  };

  return {
    privateDirectory: PRIVATE_DIRECTORY,
    exportsDirectory: EXPORTS_DIRECTORY,
    prepareDirectories: async () => {
      setEntry(PRIVATE_DIRECTORY, DIRECTORY_MARKER);
      removeEntry(EXPORTS_DIRECTORY);
      setEntry(EXPORTS_DIRECTORY, DIRECTORY_MARKER);
    },
    exists: async path => getEntry(path) !== null,
    makeDirectory: async path => setEntry(path, DIRECTORY_MARKER),
    list: async directory => {
      requireEntry(directory);
      return listDescendants(directory)
        .filter(path => getParent(path) === directory)
        .map(path => path.slice(directory.length + 1));
    },
    getSize: async path => readBytes(path).length,
    writeText: async (path, text) =>
      writeBytes(path, new TextEncoder().encode(text)),
    move: async (from, to) => {
      requireEntry(getParent(to));
      if (getEntry(to) !== null) {
        throw new Error(`EEXIST: destination exists, to=${to}`);
      }
      setEntry(to, requireEntry(from));
      removeEntry(from);
    },
    remove: async path => removeEntry(path),
    // A data URI, which the preview's Image and PDF view can load.
    toUri: path =>
      `data:application/octet-stream;base64,${getEntry(path) ?? ''}`,
    ...createDownloader({ server, writeBytes }),

    // Test controls
    readBytes,
    writeBytes,
    readText: path => new TextDecoder().decode(readBytes(path)),
    setDiskFull: isFull => {
      isDiskFull = isFull;
    },
  };
};
