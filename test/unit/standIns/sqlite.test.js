import { createSqlite } from '../../../dev/standIns/sqlite';
import { createMemoryStorage } from '../../../dev/standIns/storage';

const OPTIONS = { name: 'notes.db', encryptionKey: 'key-1' };

const setUp = async () => {
  const storage = createMemoryStorage();
  const sqlite = createSqlite({ storage });
  const database = await sqlite.open(OPTIONS);
  await database.execute('CREATE TABLE notes (body TEXT PRIMARY KEY)');
  return { storage, sqlite, database };
};

const insertNote = (executor, body) =>
  executor.execute('INSERT INTO notes VALUES (?)', [body]);

const selectNotes = async database =>
  (await database.execute('SELECT body FROM notes')).rows;

test('keeps rows across a relaunch', async () => {
  const { storage, database } = await setUp();
  await database.transaction(tx => insertNote(tx, '头痛 🤢'));

  const reopened = await createSqlite({ storage }).open(OPTIONS);

  expect(await selectNotes(reopened)).toEqual([{ body: '头痛 🤢' }]);
});

test('reports the number of changed rows', async () => {
  const { database } = await setUp();

  expect(await insertNote(database, 'a')).toEqual({
    rows: [],
    rowsAffected: 1,
  });
});

test('fails on the first query, not on open, with a wrong key', async () => {
  const { sqlite } = await setUp();

  const database = await sqlite.open({ ...OPTIONS, encryptionKey: 'key-2' });

  await expect(selectNotes(database)).rejects.toThrow('not a database');
});

test('rolls back a failed transaction', async () => {
  const { database } = await setUp();

  const result = database.transaction(async tx => {
    await insertNote(tx, 'a');
    await insertNote(tx, 'a');
  });

  await expect(result).rejects.toThrow('UNIQUE');
  expect(await selectNotes(database)).toEqual([]);
});

test('drops a write that fails on a full disk', async () => {
  const { sqlite, database } = await setUp();
  sqlite.setDiskFull(true);

  await expect(insertNote(database, 'a')).rejects.toThrow('disk is full');
  expect(await selectNotes(database)).toEqual([]);
});

test('keeps foreign keys enforced after a write', async () => {
  const { database } = await setUp();
  await database.execute('PRAGMA foreign_keys = ON');
  await database.execute('CREATE TABLE tags (body TEXT REFERENCES notes)');

  await expect(
    database.execute("INSERT INTO tags VALUES ('missing')"),
  ).rejects.toThrow('FOREIGN KEY');
});
