const KEY_BYTE_COUNT = 32;

/** The database file exists, but secure storage holds no key for it. */
export class MissingKeyError extends Error {
  constructor(name) {
    super(`Secure storage has no key for the existing database name=${name}`);
    this.name = 'MissingKeyError';
  }
}

const getStorageKey = name => `databaseKey:${name}`;

const generateKey = () => {
  // react-native-get-random-values supplies this one member of `crypto`.
  const bytes = global.crypto.getRandomValues(new Uint8Array(KEY_BYTE_COUNT));
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');
};

const loadOrCreateKey = async ({ secureStorage, sqlite }, name) => {
  const storedKey = await secureStorage.getItem(getStorageKey(name));
  if (storedKey) {
    return storedKey;
  }
  if (await sqlite.exists(name)) {
    throw new MissingKeyError(name);
  }
  const key = generateKey();
  await secureStorage.setItem(getStorageKey(name), key);
  return key;
};

const applyMigrations = async (database, migrations) => {
  const { rows } = await database.execute('PRAGMA user_version');
  const storedVersion = rows[0].user_version;
  if (storedVersion > migrations.length) {
    throw new Error(
      `user_version=${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = storedVersion; index < migrations.length; index += 1) {
    await database.transaction(async transaction => {
      for (const statement of migrations[index]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
};

/**
 * Opens or creates the SQLCipher file `name`. A failure never deletes or
 * replaces the file or its key.
 *
 * @param {string[][]} options.migrations The SQL statements of each schema
 *   version; migrations[n] takes user_version from n to n + 1 in one transaction.
 */
export const openEncryptedDatabase = async ({ platform, name, migrations }) => {
  const encryptionKey = await loadOrCreateKey(platform, name);
  const database = await platform.sqlite.open({ name, encryptionKey });
  try {
    await applyMigrations(database, migrations);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};

/** Removes the closed database `name`, then its key. */
export const removeEncryptedDatabase = async ({ platform, name }) => {
  await platform.sqlite.remove(name);
  await platform.secureStorage.removeItem(getStorageKey(name));
};
