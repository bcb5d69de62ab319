import { QueryClientProvider } from '@tanstack/react-query';

import { DesignProvider, ErrorBoundary } from '../components/common';
import { AccountContext } from '../contexts/AccountContext';
import { useSession } from '../hooks/account/useSession';
import { useAppLifecycle } from '../hooks/useAppLifecycle';
import LaunchScreen from '../screens/auth/LaunchScreen';
import StorageErrorScreen from '../screens/auth/StorageErrorScreen';
import AccountRouter from './AccountRouter';
import RootStack from './RootStack';
import { AUTH_SCREENS } from './screenMaps';

/** Shows the screens of the session's status. */
const SessionRouter = () => {
  useAppLifecycle();
  const { status, account, publicQueryClient } = useSession();

  // The key discards open dialogs and all screen state when the account changes.
  return (
    <AccountContext.Provider key={account?.accessToken} value={account}>
      <QueryClientProvider client={account?.queryClient ?? publicQueryClient}>
        <DesignProvider role={account?.role ?? 'participant'}>
          <ErrorBoundary>
            {status === 'restoring' && <LaunchScreen />}
            {status === 'storageError' && (
              <RootStack screens={{ StorageError: StorageErrorScreen }} />
            )}
            {status === 'signedOut' && <RootStack screens={AUTH_SCREENS} />}
            {status === 'signedIn' && <AccountRouter />}
          </ErrorBoundary>
        </DesignProvider>
      </QueryClientProvider>
    </AccountContext.Provider>
  );
};

export default SessionRouter;
