import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import {
  confirmVisit,
  markVisitSeen,
  requestReschedule,
} from '../../api/ownVisits';
import { useAccountMutation } from '../useAccountMutation';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';

export const useConfirmVisit = () =>
  useAccountMutation({ mutationFn: confirmVisit, invalidates: ['visits'] });

export const useRequestReschedule = () =>
  useAccountMutation({
    mutationFn: requestReschedule,
    invalidates: ['visits'],
  });

/** Tells the study team that this version of visit is on the participant's screen. */
export const useMarkVisitSeen = ({ id, version, isSeen }) => {
  const { mutate } = useAccountMutation({ mutationFn: markVisitSeen });
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const shouldMark = !isSeen && isFocused && isForeground && !isOffline;

  useEffect(() => {
    if (shouldMark) {
      mutate({ id, version });
    }
  }, [shouldMark, id, version, mutate]);
};
