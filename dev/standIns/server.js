import axios, { AxiosError } from 'axios';

/** Forwards to `remoteServer` while `network` is connected, and fails otherwise. */
export const createServer = ({ remoteServer, network }) => {
  const sockets = [];
  const closeSockets = () =>
    sockets.splice(0).forEach(socket => socket.close());

  network.subscribe(isConnected => {
    if (!isConnected) {
      closeSockets();
    }
  });

  return {
    baseUrl: remoteServer?.baseUrl,

    httpAdapter: async config => {
      if (!network.isConnected()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return axios.getAdapter(remoteServer.httpAdapter)(config);
    },

    openSocket: url => {
      const socket = remoteServer.openSocket(url);
      sockets.push(socket);
      if (!network.isConnected()) {
        // Deferred, so that the caller can attach its close handler first.
        Promise.resolve().then(closeSockets);
      }
      return socket;
    },
  };
};
