import { useCallback, useEffect, useState } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { getVisitReminders, isVisitUpcoming } from '../../utils/visits/visits';
import { useNow } from '../useNow';
import { useOwnVisits } from '../visits/useOwnVisits';

const getKey = ({ id, dueAt }) => `${id}:${dueAt}`;

/** Returns the keys of the reminders that were seen pending while the app was open. */
const useWatchedKeys = visits => {
  const { appState } = usePlatform();
  const [watchedKeys, setWatchedKeys] = useState([]);
  const removeKeys = useCallback(
    removedKeys =>
      setWatchedKeys(keys => keys.filter(key => !removedKeys.includes(key))),
    [],
  );

  useEffect(() => {
    const handleAppState = state => {
      const pendingKeys = (visits ?? [])
        .flatMap(getVisitReminders)
        .filter(({ dueAt }) => dueAt > Date.now())
        .map(getKey);
      if (state === 'background') {
        removeKeys(pendingKeys);
      } else {
        setWatchedKeys(keys => [...new Set([...keys, ...pendingKeys])]);
      }
    };
    handleAppState(appState.getState());
    return appState.subscribe(handleAppState);
  }, [appState, visits, removeKeys]);

  return { watchedKeys, removeKeys };
};

/**
 * Returns the next visit with reminders that fell due while the app was open,
 * or null. A reminder whose time had passed at launch, or when it was saved, is
 * never announced.
 *
 * @returns {?{visit: Object, reminders: Object[], dismiss: Function}}
 */
export const useDueReminders = () => {
  const now = useNow();
  const visits = useOwnVisits().data;
  const { watchedKeys, removeKeys } = useWatchedKeys(visits);
  const isDue = reminder =>
    reminder.dueAt <= now && watchedKeys.includes(getKey(reminder));

  const due = visits
    ?.filter(visit => isVisitUpcoming(visit, now))
    .map(visit => ({
      visit,
      reminders: getVisitReminders(visit).filter(isDue),
    }))
    .find(({ reminders }) => reminders.length > 0);

  return due
    ? { ...due, dismiss: () => removeKeys(due.reminders.map(getKey)) }
    : null;
};
