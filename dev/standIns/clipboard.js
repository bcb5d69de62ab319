export const createClipboard = () => {
  let content = '';
  return {
    setString: async text => {
      content = text;
    },

    // Test controls
    getContent: () => content,
  };
};
