import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';

import { usePlatform } from '../../contexts/PlatformContext';
import { useDiaryLock } from './useDiary';

/** Shows the system prompt once for each locking, when this screen is in front. */
export const useAutomaticPrompt = () => {
  const { appState } = usePlatform();
  const { isPromptDue, requestUnlock } = useDiaryLock();
  const isFocused = useIsFocused();
  const isActive =
    useSyncExternalStore(appState.subscribe, appState.getState) === 'active';

  useEffect(() => {
    if (isPromptDue && isFocused && isActive) {
      requestUnlock();
    }
  }, [isPromptDue, isFocused, isActive, requestUnlock]);
};
