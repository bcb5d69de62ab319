import { deleteAllPendingOpenings } from '../../database/pendingOpenings';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { createCopyStore } from './copyStore';
import { createDownloadStore } from './downloadStore';

const createDocumentCache = context => {
  const copyStore = createCopyStore(context);
  const downloadStore = createDownloadStore(context, copyStore);
  return {
    copyStore,
    downloadStore,
    /** Cancels the downloads, and removes the copies, of the ids that satisfy isSelected. */
    evict: async isSelected => {
      await downloadStore.cancelWhere(isSelected);
      await copyStore.removeWhere(isSelected);
    },
  };
};

const getCacheFactory = memoizeByObject(platform =>
  memoizeByObject(account => createDocumentCache({ platform, account })),
);

/** Returns the account's copies and downloads, which screens and background tasks share. */
export const getDocumentCache = ({ platform, account }) =>
  getCacheFactory(platform)(account);

/** Removes the account's copies, downloads and pending openings. account.isClosed must be true. */
export const clearDocuments = async context => {
  const { copyStore, downloadStore } = getDocumentCache(context);
  await downloadStore.cancelWhere(() => true);
  await copyStore.clear();
  await deleteAllPendingOpenings(context.account.database);
};
