export const stopDeviceSync = async () => {};
