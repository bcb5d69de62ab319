import { subscribeToEvents } from '../../api/events';
import { invalidateResources } from './queryClient';

const RETRY_INTERVAL_MS = 10000;

const SERVER_RESOURCES = [
  'me',
  'studies',
  'enrolments',
  'visits',
  'notifications',
  'documents',
  'faqs',
  'visitTemplates',
  'actionItems',
  'team',
  'auditEvents',
];

const hasTransientError = ({ state: { error } }) =>
  Boolean(error) && !(error.status >= 400 && error.status < 500);

/**
 * Keeps the account's queries current while the app is in the foreground: on
 * each event, and after any gap in which an event could have been missed.
 *
 * @returns {Function} Stops the updates.
 */
export const startLiveUpdates = ({ platform, account }) => {
  const { queryClient, connectivity } = account;
  let pauseUpdates = null;

  const refetchAll = () => invalidateResources(queryClient, SERVER_RESOURCES);

  // Lets a request in flight finish, so that it can reach its timeout.
  const refetchIdle = isSelected =>
    queryClient.invalidateQueries(
      {
        predicate: query =>
          SERVER_RESOURCES.includes(query.queryKey[0]) && isSelected(query),
      },
      { cancelRefetch: false },
    );

  const retryFailed = () =>
    refetchIdle(
      query => !connectivity.getState().isReachable || hasTransientError(query),
    );

  const resumeUpdates = () => {
    const unsubscribe = subscribeToEvents({
      server: platform.server,
      accessToken: account.accessToken,
      onReady: refetchAll,
      onInvalidate: resources => invalidateResources(queryClient, resources),
      onDisconnect: () => refetchIdle(() => true),
      onUnauthorized: account.expire,
    });
    const retryTimer = setInterval(retryFailed, RETRY_INTERVAL_MS);
    pauseUpdates = () => {
      unsubscribe();
      clearInterval(retryTimer);
      pauseUpdates = null;
    };
    refetchIdle(() => true);
  };

  const unsubscribeFromAppState = platform.appState.subscribe(state => {
    if (state === 'background') {
      pauseUpdates?.();
    } else if (state === 'active' && !pauseUpdates) {
      resumeUpdates();
    }
  });

  const unsubscribeFromNetwork = platform.network.subscribe(isConnected => {
    const hasReconnected = isConnected && !connectivity.getState().isConnected;
    connectivity.setState({ isConnected });
    if (hasReconnected && pauseUpdates) {
      pauseUpdates();
      resumeUpdates();
    }
  });

  if (platform.appState.getState() !== 'background') {
    resumeUpdates();
  }

  return () => {
    pauseUpdates?.();
    unsubscribeFromAppState();
    unsubscribeFromNetwork();
  };
};
