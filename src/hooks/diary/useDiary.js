import { useMemo } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { getDiary } from '../../services/diary/diary';
import { useActiveEnrolments } from '../account/useMe';
import { useStoreState } from '../useStoreState';

export const useDiary = () => {
  const platform = usePlatform();
  const { userId } = useAccount();
  return useMemo(() => getDiary({ platform, userId }), [platform, userId]);
};

/** Returns the lock's methods and current state; see createDiaryLock. */
export const useDiaryLock = () => {
  const { lock } = useDiary();
  const state = useStoreState(lock);
  return { ...lock, ...state, isUnlocked: state.status === 'unlocked' };
};

export const useIsDiaryReadOnly = () => useActiveEnrolments().length === 0;
