import { isSQLCipher, open } from '@op-engineering/op-sqlite';

// The main file goes last, so that an interrupted removal can be repeated.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', ''];

// op-sqlite writes plaintext, without an error, in both of these cases.
const assertEncryption = ({ name, encryptionKey }) => {
  if (!isSQLCipher()) {
    throw new Error('op-sqlite was built without SQLCipher');
  }
  if (!encryptionKey) {
    throw new Error(`encryptionKey is empty for database name=${name}`);
  }
};

/** Encrypted databases in `files.privateDirectory`. */
export const createSqlite = files => {
  const getPath = name => `${files.privateDirectory}/${name}`;

  return {
    exists: name => files.exists(getPath(name)),

    /** A wrong `encryptionKey` fails on the first query, not here. */
    open: async ({ name, encryptionKey }) => {
      assertEncryption({ name, encryptionKey });
      const connection = open({
        name,
        encryptionKey,
        location: files.privateDirectory,
      });
      return {
        execute: (sql, params) => connection.execute(sql, params),
        transaction: runStatements => connection.transaction(runStatements),
        close: () => connection.closeAsync(),
      };
    },

    /** Needs no key. Close the database first. */
    remove: async name => {
      for (const suffix of FILE_SUFFIXES) {
        await files.remove(getPath(name) + suffix);
      }
    },
  };
};
