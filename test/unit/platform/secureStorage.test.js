import EncryptedStorage from 'react-native-encrypted-storage';

import { secureStorage } from '../../../src/platform/secureStorage';

jest.mock('react-native-encrypted-storage', () => ({
  getItem: jest.fn(),
  setItem: jest.fn(),
  removeItem: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('resolves null for a missing key, which iOS reports as undefined', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);

  expect(await secureStorage.getItem('token')).toBeNull();
});

test('does not report a read failure as a missing key', async () => {
  EncryptedStorage.getItem.mockRejectedValue(new Error('locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('locked');
});

test('stores a value under its key', async () => {
  await secureStorage.setItem('token', 'abc');

  expect(EncryptedStorage.setItem).toHaveBeenCalledWith('token', 'abc');
});

test('tolerates the removal of a missing key, which iOS rejects', async () => {
  EncryptedStorage.getItem.mockResolvedValue(undefined);
  EncryptedStorage.removeItem.mockRejectedValue(new Error('not found'));

  await expect(secureStorage.removeItem('token')).resolves.toBeUndefined();
});

test('rejects when an existing key cannot be removed', async () => {
  EncryptedStorage.getItem.mockResolvedValue('abc');
  EncryptedStorage.removeItem.mockRejectedValue(new Error('write failed'));

  await expect(secureStorage.removeItem('token')).rejects.toThrow(
    'write failed',
  );
});
