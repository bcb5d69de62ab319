import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { downloadFile } from './downloadFile';

const { fs } = BlobUtil;

const makeDirectory = async path => {
  try {
    await fs.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') {
      throw error;
    }
  }
};

const remove = async path => {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
};

export const createFiles = () => {
  const isIos = Platform.OS === 'ios';
  // On Android, LibraryDir is empty and DocumentDir is the app's internal storage.
  const baseDirectory = isIos ? fs.dirs.LibraryDir : fs.dirs.DocumentDir;
  const privateDirectory = `${baseDirectory}/private`;
  // react-native-share can only share files from the cache directory on Android.
  const exportsDirectory = `${fs.dirs.CacheDir}/exports`;

  return {
    privateDirectory,
    exportsDirectory,

    /** Call once per launch, before any other method. Empties exportsDirectory. */
    prepareDirectories: async () => {
      await makeDirectory(privateDirectory);
      // This call never settles on Android, where the manifest disables backups.
      if (isIos) {
        await BlobUtil.ios.excludeFromBackupKey(privateDirectory);
      }
      await remove(exportsDirectory);
      await makeDirectory(exportsDirectory);
    },

    exists: path => fs.exists(path),
    makeDirectory,
    list: directory => fs.ls(directory),
    getSize: async path => (await fs.stat(path)).size,
    writeText: (path, text) => fs.writeFile(path, text, 'utf8'),
    /** Rejects on iOS when `to` exists. */
    move: (from, to) => fs.mv(from, to),
    remove,
    toUri: path => `file://${encodeURI(path)}`,
    download: downloadFile,
  };
};
