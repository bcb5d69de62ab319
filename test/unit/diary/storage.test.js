import { createMemoryStorage, listKeys } from '../../../dev/standIns/storage';
import { listEntries } from '../../../src/database/diary/entryQueries';
import { DIARY_MIGRATIONS } from '../../../src/database/diary/migrations';
import {
  MissingKeyError,
  openEncryptedDatabase,
} from '../../../src/database/encryptedDatabase';
import {
  closeDiary,
  deleteDiary,
  getDiary,
  getDiaryDatabaseName,
} from '../../../src/services/diary/diary';
import {
  loadEditorData,
  saveDraft,
  saveEntry,
} from '../../../src/services/diary/entries';
import {
  USER_ID,
  openDiary,
  readAllEntries,
} from '../../support/app/diaryStorage';
import {
  createEntry,
  createNumberedEntries,
  insertEntries,
} from '../../support/data/diaryEntries';

const name = getDiaryDatabaseName(USER_ID);
const KEY_NAME = `databaseKey:${name}`;
const SCHEMA_VERSIONS = DIARY_MIGRATIONS.map((_, index) => index + 1);

/** Writes 200 entries under schema `version`, and returns them as stored. */
const createDiaryAtVersion = async (platform, version) => {
  const migrations = DIARY_MIGRATIONS.slice(0, version);
  const database = await openEncryptedDatabase({ platform, name, migrations });
  await database.transaction(transaction =>
    insertEntries(transaction, createNumberedEntries(200)),
  );
  const entries = await listEntries(database, { limit: -1 });
  await database.close();
  return entries;
};

describe('migrations', () => {
  test.each(SCHEMA_VERSIONS)(
    'keep 200 entries of version %i',
    async version => {
      const { platform, diary } = await openDiary();
      const expected = await createDiaryAtVersion(platform, version);

      expect(expected).toHaveLength(200);
      expect(await readAllEntries(diary)).toEqual(expected);
    },
  );

  test.each(SCHEMA_VERSIONS)(
    'roll back a failure that follows version %i',
    async version => {
      const { platform, diary } = await openDiary();
      const expected = await createDiaryAtVersion(platform, version);
      const migrations = [...DIARY_MIGRATIONS, ['DELETE FROM entries', 'BAD']];

      await expect(
        openEncryptedDatabase({ platform, name, migrations }),
      ).rejects.toThrow('syntax error');

      expect(await readAllEntries(diary)).toEqual(expected);
    },
  );
});

describe('the key', () => {
  const relaunchWithEntry = async () => {
    const storage = createMemoryStorage();
    await openDiary({ storage, entries: [createEntry()] });
    return openDiary({ storage });
  };

  test('when missing, leaves the file as it is', async () => {
    const { platform, diary } = await relaunchWithEntry();
    const key = await platform.secureStorage.getItem(KEY_NAME);
    await platform.secureStorage.removeItem(KEY_NAME);

    await expect(saveEntry(diary, null, createEntry())).rejects.toThrow(
      MissingKeyError,
    );

    await platform.secureStorage.setItem(KEY_NAME, key);
    expect(await readAllEntries(diary)).toHaveLength(1);
  });

  test('when unreadable, is not replaced', async () => {
    const { platform, diary } = await relaunchWithEntry();
    platform.secureStorage.setReadFailure(true);

    await expect(readAllEntries(diary)).rejects.toThrow('Keychain read failed');

    platform.secureStorage.setReadFailure(false);
    expect(await readAllEntries(diary)).toHaveLength(1);
  });

  test('differs between accounts', async () => {
    const { platform } = await openDiary({ entries: [createEntry()] });
    await readAllEntries(getDiary({ platform, userId: 'other' }));

    const otherKey = await platform.secureStorage.getItem(
      `databaseKey:${getDiaryDatabaseName('other')}`,
    );
    expect(otherKey).toMatch(/^[0-9a-f]{64}$/);
    expect(otherKey).not.toBe(await platform.secureStorage.getItem(KEY_NAME));
  });
});

test('a failed save keeps the draft and adds no entry', async () => {
  const { platform, diary } = await openDiary();
  await saveDraft(diary, null, { title: 'Head' });
  platform.sqlite.setDiskFull(true);

  await expect(saveEntry(diary, null, createEntry())).rejects.toThrow('full');

  expect(await readAllEntries(diary)).toEqual([]);
  expect((await loadEditorData(diary, null)).draft).toEqual({ title: 'Head' });
});

test('a closed diary does not reopen its file', async () => {
  const { platform, diary } = await openDiary({ entries: [createEntry()] });

  await closeDiary({ platform, userId: USER_ID });

  await expect(readAllEntries(diary)).rejects.toThrow('is closed');
});

test('deleteDiary leaves no file, key, export or lock setting', async () => {
  const storage = createMemoryStorage();
  const { platform, diary } = await openDiary({ storage });
  const expected = listKeys(storage);
  await saveDraft(diary, null, { title: 'Head' });
  await diary.lock.enable();
  const exportPath = `${platform.files.exportsDirectory}/diary/Diary.pdf`;
  await platform.files.writeText(exportPath, 'Headache');

  await deleteDiary({ platform, userId: USER_ID });

  expect(listKeys(storage)).toEqual(expected);
});

test('deleteDiary keeps the diary of another account', async () => {
  const { platform, diary } = await openDiary({ entries: [createEntry()] });

  await deleteDiary({ platform, userId: 'other' });

  expect(await readAllEntries(diary)).toHaveLength(1);
});
