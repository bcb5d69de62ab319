import { useEffect, useMemo } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { usePlatform } from '../contexts/PlatformContext';
import { syncDevice } from '../services/deviceSync';
import { useFormatters } from './useFormatters';
import { useMe } from './useMe';
import { useNotifications } from './useNotifications';
import { useOwnVisits } from './useOwnVisits';

/** Returns the `context` parameter of the sync services. */
export const useSyncContext = () => {
  const platform = usePlatform();
  const account = useAccount();
  return useMemo(() => ({ platform, account }), [platform, account]);
};

/** Syncs on launch, on foreground, after each fetch of the visits and on any other input's change. */
export const useDeviceSync = () => {
  const context = useSyncContext();
  const me = useMe();
  const visitsUpdatedAt = useOwnVisits().dataUpdatedAt;
  const rows = useNotifications({ isUnreadOnly: false }).data;
  const formatters = useFormatters();

  useEffect(() => {
    syncDevice(context, { shouldRearm: true });
    return context.platform.appState.subscribe(state => {
      if (state === 'active') {
        syncDevice(context, { shouldRearm: true });
      }
    });
  }, [context]);

  useEffect(() => {
    syncDevice(context);
  }, [context, me, visitsUpdatedAt, rows, formatters]);
};
