import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { createFiles } from '../../../src/platform/files';

jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { LibraryDir: '/Library', DocumentDir: '/files', CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
  ios: { excludeFromBackupKey: jest.fn() },
}));

const { fs, ios } = BlobUtil;

const createFilesOn = os => {
  jest.replaceProperty(Platform, 'OS', os);
  return createFiles();
};

const createError = code => Object.assign(new Error(code), { code });

beforeEach(() => jest.resetAllMocks());

test('excludes the private directory from iOS backups', async () => {
  await createFilesOn('ios').prepareDirectories();

  expect(ios.excludeFromBackupKey).toHaveBeenCalledWith('/Library/private');
});

test('skips the backup call on Android, where it never settles', async () => {
  await createFilesOn('android').prepareDirectories();

  expect(fs.mkdir).toHaveBeenCalledWith('/files/private');
  expect(ios.excludeFromBackupKey).not.toHaveBeenCalled();
});

test('replaces the exports directory with an empty one at launch', async () => {
  fs.exists.mockResolvedValue(true);

  await createFiles().prepareDirectories();

  expect(fs.unlink.mock.calls).toEqual([['/cache/exports']]);
  expect(fs.mkdir).toHaveBeenLastCalledWith('/cache/exports');
});

test('tolerates creating a directory that exists', async () => {
  fs.mkdir.mockRejectedValue(createError('EEXIST'));

  await expect(createFiles().makeDirectory('/a')).resolves.toBeUndefined();
});

test('rejects when a directory cannot be created', async () => {
  fs.mkdir.mockRejectedValue(createError('EUNSPECIFIED'));

  await expect(createFiles().makeDirectory('/a')).rejects.toThrow(
    'EUNSPECIFIED',
  );
});

test('tolerates removing a missing path', async () => {
  fs.exists.mockResolvedValue(false);
  fs.unlink.mockRejectedValue(createError('EUNSPECIFIED'));

  await expect(createFiles().remove('/a')).resolves.toBeUndefined();
});

test('returns the size in bytes', async () => {
  fs.stat.mockResolvedValue({ size: 2048, type: 'file' });

  expect(await createFiles().getSize('/a')).toBe(2048);
});

test('percent-encodes a file URI', () => {
  expect(createFiles().toUri('/a b/1.pdf')).toBe('file:///a%20b/1.pdf');
});
