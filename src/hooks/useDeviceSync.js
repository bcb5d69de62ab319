import { useEffect } from 'react';

import { syncDevice } from '../services/deviceSync';
import { useFormatters } from './useFormatters';
import { useMe } from './useMe';
import { useNotifications } from './useNotifications';
import { useOwnVisits } from './useOwnVisits';
import { useSyncContext } from './useSyncContext';

/** Syncs on launch, on foreground, after each fetch of the visits and on any other input's change. */
export const useDeviceSync = () => {
  const context = useSyncContext();
  const me = useMe();
  const visitsUpdatedAt = useOwnVisits().dataUpdatedAt;
  const rows = useNotifications({ isUnreadOnly: false }).data;
  const formatters = useFormatters();

  useEffect(() => {
    syncDevice(context, { shouldReschedule: true });
    return context.platform.appState.subscribe(state => {
      if (state === 'active') {
        syncDevice(context, { shouldReschedule: true });
      }
    });
  }, [context]);

  useEffect(() => {
    syncDevice(context);
  }, [context, me, visitsUpdatedAt, rows, formatters]);
};
