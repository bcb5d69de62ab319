import { createMemoryStorage } from '../standIns/storage';

const STORE_NAME = 'values';

const getResult = request =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const openDatabase = () => {
  const request = indexedDB.open('trialside-preview');
  request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
  return getResult(request);
};

/**
 * The synchronous Web Storage interface, written through to IndexedDB.
 * localStorage holds about 5 MB, which is less than one study document.
 */
export const openPersistentStorage = async () => {
  const database = await openDatabase();
  const openStore = mode =>
    database.transaction(STORE_NAME, mode).objectStore(STORE_NAME);

  const storedValues = openStore('readonly');
  const [keys, values] = await Promise.all([
    getResult(storedValues.getAllKeys()),
    getResult(storedValues.getAll()),
  ]);
  const memory = createMemoryStorage();
  keys.forEach((key, index) => memory.setItem(key, values[index]));

  return {
    get length() {
      return memory.length;
    },
    key: memory.key,
    getItem: memory.getItem,
    setItem: (key, value) => {
      memory.setItem(key, value);
      openStore('readwrite').put(String(value), key).transaction.commit();
    },
    removeItem: key => {
      memory.removeItem(key);
      openStore('readwrite').delete(key).transaction.commit();
    },
    /** Resolves once every earlier write is stored: IndexedDB runs transactions in order. */
    flush: () => getResult(openStore('readonly').count()),
  };
};
