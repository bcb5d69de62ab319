import { createFakeApi } from '../../dev/fakeApi';
import { createStandInPlatform } from '../../dev/standIns';
import {
  MissingKeyError,
  openEncryptedDatabase,
} from '../../src/database/encryptedDatabase';

const name = 'example.db';
const FIRST_VERSION = [
  ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"],
];

let platform;

const openDatabase = (migrations = FIRST_VERSION) =>
  openEncryptedDatabase({ platform, name, migrations });

const readNotes = async database =>
  (await database.execute('SELECT * FROM notes')).rows;

beforeEach(async () => {
  platform = createStandInPlatform({ server: createFakeApi().server });
  await platform.files.prepareDirectories();
  await (await openDatabase()).close();
});

test('applies only the migrations that the file lacks', async () => {
  const database = await openDatabase([
    ...FIRST_VERSION,
    ['ALTER TABLE notes ADD COLUMN author TEXT'],
  ]);

  expect(await readNotes(database)).toEqual([{ text: 'kept', author: null }]);
});

test('rolls back a migration that fails', async () => {
  await expect(
    openDatabase([...FIRST_VERSION, ['DELETE FROM notes', 'NOT SQL']]),
  ).rejects.toThrow();

  expect(await readNotes(await openDatabase())).toEqual([{ text: 'kept' }]);
});

test('refuses a file written by a newer version', async () => {
  await expect(openDatabase([])).rejects.toThrow('user_version=1');
});

test('reports a missing key and keeps the file', async () => {
  await platform.secureStorage.removeItem(`databaseKey:${name}`);

  await expect(openDatabase()).rejects.toThrow(MissingKeyError);
  expect(await platform.sqlite.exists(name)).toBe(true);
});

test('keeps the key when secure storage is unreadable', async () => {
  platform.secureStorage.setReadFailure(true);
  await expect(openDatabase()).rejects.toThrow();
  platform.secureStorage.setReadFailure(false);

  expect(await readNotes(await openDatabase())).toEqual([{ text: 'kept' }]);
});
