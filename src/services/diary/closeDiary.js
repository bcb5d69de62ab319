export const closeDiary = async () => {};
