import { isSQLCipher, open } from '@op-engineering/op-sqlite';

import { createSqlite } from '../../../src/platform/sqlite';

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(),
  open: jest.fn(),
}));

const OPTIONS = { name: 'diary.db', encryptionKey: 'key' };
const files = {
  privateDirectory: '/private',
  exists: async path => path === '/private/diary.db',
  remove: jest.fn(),
};
const connection = {
  execute: jest.fn(),
  transaction: jest.fn(),
  closeAsync: jest.fn(),
};
const sqlite = createSqlite(files);

beforeEach(() => {
  jest.resetAllMocks();
  isSQLCipher.mockReturnValue(true);
  open.mockReturnValue(connection);
});

test('opens the file with its key in the directory excluded from backups', async () => {
  await sqlite.open(OPTIONS);

  expect(open).toHaveBeenCalledWith({ ...OPTIONS, location: '/private' });
});

test('creates no file in a build without SQLCipher', async () => {
  isSQLCipher.mockReturnValue(false);

  await expect(sqlite.open(OPTIONS)).rejects.toThrow('without SQLCipher');
  expect(open).not.toHaveBeenCalled();
});

test.each(['', null, undefined])(
  'creates no file with key %p',
  async encryptionKey => {
    await expect(sqlite.open({ ...OPTIONS, encryptionKey })).rejects.toThrow(
      'encryptionKey is empty',
    );
    expect(open).not.toHaveBeenCalled();
  },
);

test('forwards statements, transactions and close to the connection', async () => {
  const runStatements = jest.fn();
  const database = await sqlite.open(OPTIONS);

  await database.execute('SELECT ?', [1]);
  await database.transaction(runStatements);
  await database.close();

  expect(connection.execute).toHaveBeenCalledWith('SELECT ?', [1]);
  expect(connection.transaction).toHaveBeenCalledWith(runStatements);
  expect(connection.closeAsync).toHaveBeenCalled();
});

test('checks existence by name in the private directory', async () => {
  expect(await sqlite.exists('diary.db')).toBe(true);
  expect(await sqlite.exists('other.db')).toBe(false);
});

test('removes the journal files, then the database', async () => {
  await sqlite.remove('diary.db');

  expect(files.remove.mock.calls.flat()).toEqual([
    '/private/diary.db-wal',
    '/private/diary.db-shm',
    '/private/diary.db-journal',
    '/private/diary.db',
  ]);
});
