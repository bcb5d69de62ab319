const UNAUTHORIZED_CLOSE_CODE = 4401;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30000;
// The server pings every 25 seconds.
const IDLE_TIMEOUT_MS = 60000;

const getReconnectDelay = failureCount => {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  // Jitter spreads out the reconnections that follow a server restart.
  return delayMs * (0.5 + Math.random() / 2);
};

/**
 * Keeps a socket to /events open, reconnecting with exponential backoff.
 *
 * @param {Function} options.onReady Called on each connection; earlier events may have been missed.
 * @param {Function} options.onInvalidate Called with the names of the changed resources.
 * @param {Function} options.onDisconnect Called when a connection fails or drops.
 * @param {Function} options.onUnauthorized Called when the server refuses accessToken.
 * @returns {Function} Closes the socket permanently.
 */
export const subscribeToEvents = ({
  server,
  accessToken,
  onReady,
  onInvalidate,
  onDisconnect,
  onUnauthorized,
}) => {
  let socket = null;
  let timer = null;
  let failureCount = 0;

  const restartTimer = (callback, delayMs) => {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  };

  const disconnect = () => {
    clearTimeout(timer);
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  };

  const handleClose = event => {
    disconnect();
    if (event?.code === UNAUTHORIZED_CLOSE_CODE) {
      onUnauthorized();
      return;
    }
    restartTimer(connect, getReconnectDelay(failureCount));
    failureCount += 1;
    onDisconnect();
  };

  const handleMessage = ({ data }) => {
    restartTimer(handleClose, IDLE_TIMEOUT_MS);
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failureCount = 0;
      onReady();
    } else if (message.type === 'invalidate') {
      onInvalidate(message.resources);
    }
  };

  const connect = () => {
    socket = server.openSocket(
      `${server.baseUrl.replace(/^http/, 'ws')}/events`,
    );
    socket.onopen = () => socket.send(JSON.stringify({ token: accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimer(handleClose, IDLE_TIMEOUT_MS);
  };

  connect();
  return disconnect;
};
