const DeviceSync = () => null;

export default DeviceSync;
