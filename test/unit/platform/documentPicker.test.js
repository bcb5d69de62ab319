import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';

import { createDocumentPicker } from '../../../src/platform/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  types: { pdf: 'pdf' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const files = {
  exportsDirectory: '/cache/exports',
  move: jest.fn(),
  getSize: async () => 2048,
  toUri: path => `file://${path}`,
};
const { pickFile } = createDocumentPicker(files);

beforeEach(() => {
  jest.clearAllMocks();
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a/b.pdf', size: null }]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///my%20cache/1/copy' },
  ]);
});

test.each([
  ['ios', ['pdf', 'public.png', 'public.jpeg']],
  ['android', ['pdf', 'image/png', 'image/jpeg']],
])('offers PDF, PNG and JPEG on %s', async (system, type) => {
  jest.replaceProperty(Platform, 'OS', system);

  await pickFile();

  expect(pick).toHaveBeenCalledWith({ type });
});

test('returns a measured local copy whose path omits the picked name', async () => {
  const file = await pickFile();

  expect(files.move).toHaveBeenCalledWith('/my cache/1/copy', file.path);
  expect(file).toEqual({
    name: 'a/b.pdf',
    sizeBytes: 2048,
    path: expect.stringMatching(/^\/cache\/exports\/[\da-f-]+$/),
    formValue: {
      uri: `file://${file.path}`,
      name: 'a/b.pdf',
      type: 'application/octet-stream',
    },
  });
});

test('names a file whose provider gives no name', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: null }]);

  expect((await pickFile()).name).toBe('document');
});

test('resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('rejects on any other error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('rejects when the copy fails, which the library resolves', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

  await expect(pickFile()).rejects.toThrow('status=error');
});
