import { useEffect } from 'react';

import { syncDevice } from '../../services/sync/deviceSync';
import { useMe } from '../account/useMe';
import { useFormatters } from '../useFormatters';
import { useNotifications } from '../useNotifications';
import { useOwnVisits } from '../visits/useOwnVisits';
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
