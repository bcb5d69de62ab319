export const createShare = ({ files }) => {
  const shares = [];
  let hasFailure = false;

  const recordShare = share => {
    if (hasFailure) {
      throw new Error('The share sheet could not be opened');
    }
    shares.push(share);
  };

  return {
    shareText: async text => recordShare({ text }),

    shareFile: async ({ path, mimeType, title }) => {
      // For any other path, Android opens the sheet with no attachment.
      if (!path.startsWith(`${files.exportsDirectory}/`)) {
        throw new Error(`path=${path} is outside exportsDirectory`);
      }
      recordShare({ path, mimeType, title, content: files.readText(path) });
    },

    // Test controls
    getShares: () => [...shares],
    setFailure: isFailing => {
      hasFailure = isFailing;
    },
  };
};
