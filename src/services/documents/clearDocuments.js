export const clearDocuments = async () => {};
