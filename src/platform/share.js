import Share from 'react-native-share';

const openShareSheet = async options => {
  await Share.open({ ...options, failOnCancel: false });
};

/** Both methods also resolve when the user dismisses the sheet. */
export const share = {
  shareText: text => openShareSheet({ message: text }),

  /** `path` must be inside `files.exportsDirectory`. */
  shareFile: ({ path, mimeType, title }) =>
    openShareSheet({ url: `file://${encodeURI(path)}`, type: mimeType, title }),
};
