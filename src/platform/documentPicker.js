import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

const FALLBACK_NAME = 'document';

const getAcceptedTypes = () =>
  Platform.OS === 'ios'
    ? [types.pdf, 'public.png', 'public.jpeg']
    : [types.pdf, 'image/png', 'image/jpeg'];

const openPicker = async () => {
  try {
    const [selection] = await pick({ type: getAcceptedTypes() });
    return selection;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

export const createDocumentPicker = files => {
  // Android's content:// URI can expire, so the file is copied at once, into
  // the directory that each launch empties.
  const copyToExports = async uri => {
    const fileName = createUuid();
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status !== 'success') {
      throw new Error(`keepLocalCopy resolved with status=${copy.status}`);
    }
    const path = `${files.exportsDirectory}/${fileName}`;
    await files.move(decodeURI(copy.localUri).replace('file://', ''), path);
    return path;
  };

  return {
    /**
     * Resolves to null if the user cancels. Append `formValue` to a FormData,
     * and remove the temporary copy at `path` afterwards.
     *
     * @returns {Promise<?{name: string, sizeBytes: number, path: string, formValue: Object}>}
     */
    pickFile: async () => {
      const selection = await openPicker();
      if (!selection) {
        return null;
      }
      const name = selection.name ?? FALLBACK_NAME;
      const path = await copyToExports(selection.uri);
      // Android refuses a part without a type. The server decides the real one by content.
      const type = 'application/octet-stream';
      return {
        name,
        path,
        sizeBytes: await files.getSize(path),
        formValue: { uri: files.toUri(path), name, type },
      };
    },
  };
};
