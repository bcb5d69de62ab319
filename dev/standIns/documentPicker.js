import { v4 as createUuid } from 'uuid';

const openFileDialog = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'application/pdf,image/png,image/jpeg';
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** Opens the browser's file dialog, unless a test has set the next result. */
export const createDocumentPicker = ({ files }) => {
  let chooseFile = openFileDialog;

  return {
    pickFile: async () => {
      const file = await chooseFile();
      if (!file) {
        return null;
      }
      const path = `${files.exportsDirectory}/${createUuid()}`;
      files.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
      return { name: file.name, sizeBytes: file.size, path, formValue: file };
    },

    // Test controls
    /** @param {?File} file Null cancels the dialog. */
    setNextFile: file => {
      chooseFile = async () => file;
    },
    failNextPick: () => {
      chooseFile = () => Promise.reject(new Error('The file is unreadable'));
    },
  };
};
