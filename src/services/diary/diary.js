import { DIARY_MIGRATIONS } from '../../database/diary/migrations';
import {
  openEncryptedDatabase,
  removeEncryptedDatabase,
} from '../../database/encryptedDatabase';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createSerialQueue } from '../../utils/serialQueue';
import { removeExports } from './exportPdf';
import { createDiaryLock, removeLockFlag } from './lock';

export const getDiaryDatabaseName = userId => `diary-${userId}.db`;

const createDiary = ({ platform, userId }) => {
  const name = getDiaryDatabaseName(userId);
  const lock = createDiaryLock({ platform, userId });
  // One task at a time: no read sees an open transaction or a closing file.
  const enqueue = createSerialQueue();
  let database = null;
  let isClosed = false;

  const getDatabase = async () => {
    if (isClosed) {
      throw new Error(`The diary database name=${name} is closed`);
    }
    const migrations = DIARY_MIGRATIONS;
    database ??= await openEncryptedDatabase({ platform, name, migrations });
    return database;
  };

  const closeDatabase = async () => {
    const openDatabase = database;
    database = null;
    await openDatabase?.close();
  };

  const read = async runQuery => {
    await lock.assertUnlocked();
    return enqueue(async () => runQuery(await getDatabase()));
  };

  return {
    lock,
    /** Calls runQuery(database). Rejects while the diary is locked. */
    read,
    /** Calls runStatements(transaction). Rejects while the diary is locked. */
    write: runStatements =>
      read(openDatabase => openDatabase.transaction(runStatements)),
    /** Removes the file, which holds the drafts too, its key and the exports. */
    erase: () =>
      enqueue(async () => {
        await closeDatabase();
        await removeExports(platform);
        await removeEncryptedDatabase({ platform, name });
      }),
    close: () => {
      lock.dispose();
      return enqueue(() => {
        isClosed = true;
        return closeDatabase();
      });
    },
  };
};

const getDiariesByUserId = memoizeByObject(() => new Map());

/** Returns the account's diary. Its file opens on the first read or write. */
export const getDiary = ({ platform, userId }) => {
  const diaries = getDiariesByUserId(platform);
  if (!diaries.has(userId)) {
    diaries.set(userId, createDiary({ platform, userId }));
  }
  return diaries.get(userId);
};

/** Closes the diary and removes its exports. The next getDiary starts locked. */
export const closeDiary = async ({ platform, userId }) => {
  const diaries = getDiariesByUserId(platform);
  const diary = diaries.get(userId);
  diaries.delete(userId);
  await diary?.close();
  await removeExports(platform);
};

/** Erases the diary and lock setting of a deleted account, locked or not. */
export const deleteDiary = async ({ platform, userId }) => {
  await getDiary({ platform, userId }).erase();
  await removeLockFlag({ platform, userId });
  await closeDiary({ platform, userId });
};
