import { createStandInPlatform } from '../../../dev/standIns';
import {
  createMemoryStorage,
  simulateReinstall,
} from '../../../dev/standIns/storage';

const PATH = '/library/private/documents/1.pdf';

const createPlatform = (response = { status: 200, data: '12345678' }) =>
  createStandInPlatform({ server: { httpAdapter: async () => response } });

const startDownload = (files, onProgress) =>
  files.download({ url: 'https://example.org/1', path: PATH, onProgress });

test('saves an error body as the file and resolves', async () => {
  const { files } = createPlatform({ status: 404, data: { code: 'x' } });

  expect(await startDownload(files).result).toEqual({ status: 404 });
  expect(files.readText(PATH)).toBe('{"code":"x"}');
});

test('leaves a partial file when a download fails midway', async () => {
  const { files } = createPlatform();
  files.failNextDownload();

  await expect(startDownload(files).result).rejects.toThrow('interrupted');
  expect(files.readText(PATH)).toBe('1234');
});

test('rejects a held download on cancel', async () => {
  const { files } = createPlatform();
  files.holdDownloads();

  const download = startDownload(files, () => download.cancel());

  await expect(download.result).rejects.toThrow('canceled');
});

test('rejects a download while disconnected', async () => {
  const { files, network } = createPlatform();
  network.setConnected(false);

  await expect(startDownload(files).result).rejects.toThrow('Network Error');
});

test('refuses to move onto an existing file', async () => {
  const { files } = createPlatform();
  await files.writeText('/cache/a', 'a');
  await files.writeText('/cache/b', 'b');

  await expect(files.move('/cache/a', '/cache/b')).rejects.toThrow('EEXIST');
});

test('keeps the keychain and drops files on reinstall', async () => {
  const storage = createMemoryStorage();
  const { files, secureStorage } = createStandInPlatform({ storage });
  await files.writeText(PATH, 'text');
  await secureStorage.setItem('token', 'abc');

  simulateReinstall(storage);

  expect(await files.exists(PATH)).toBe(false);
  expect(await secureStorage.getItem('token')).toBe('abc');
});
