import initSqlJs from 'sql.js';

import { openConnection } from './sqliteConnection';

const KEY_PREFIX = 'sqlite:';

let sqlJsPromise;

/** sql.js databases whose bytes persist in `storage`. */
export const createSqlite = ({ storage, sqlJsOptions }) => {
  let isDiskFull = false;

  const getFile = name => ({
    read: () => storage.getItem(KEY_PREFIX + name) ?? null,
    write: content => {
      if (isDiskFull) {
        throw new Error('database or disk is full');
      }
      // Writes through a connection to a removed file do not recreate it.
      if (storage.getItem(KEY_PREFIX + name) !== null) {
        storage.setItem(KEY_PREFIX + name, content);
      }
    },
  });

  return {
    exists: async name => getFile(name).read() !== null,

    open: async ({ name, encryptionKey }) => {
      if (!encryptionKey) {
        throw new Error(`encryptionKey is empty for database name=${name}`);
      }
      // SQLite creates an empty file on open; the first write binds the key.
      if (getFile(name).read() === null) {
        storage.setItem(KEY_PREFIX + name, '');
      }
      sqlJsPromise ??= initSqlJs(sqlJsOptions);
      const { Database } = await sqlJsPromise;
      return openConnection({ Database, file: getFile(name), encryptionKey });
    },

    remove: async name => {
      storage.removeItem(KEY_PREFIX + name);
    },

    // Test controls
    setDiskFull: isFull => {
      isDiskFull = isFull;
    },
  };
};
