export const KEYCHAIN_PREFIX = 'keychain:';

/** The Web Storage interface, in memory. */
export const createMemoryStorage = () => {
  const values = new Map();
  return {
    get length() {
      return values.size;
    },
    key: index => [...values.keys()][index] ?? null,
    getItem: key => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, String(value)),
    removeItem: key => values.delete(key),
  };
};

export const listKeys = storage =>
  Array.from({ length: storage.length }, (_, index) => storage.key(index));

/** Removes everything but the keychain, as an iOS reinstall does. */
export const simulateReinstall = storage =>
  listKeys(storage)
    .filter(key => !key.startsWith(KEYCHAIN_PREFIX))
    .forEach(key => storage.removeItem(key));
