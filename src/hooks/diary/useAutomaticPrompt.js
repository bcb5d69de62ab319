import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from '../useIsForeground';
import { useDiaryLock } from './useDiary';

/** Shows the system prompt once for each locking, when this screen is in front. */
export const useAutomaticPrompt = () => {
  const { isPromptDue, requestUnlock } = useDiaryLock();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isPromptDue && isFocused && isForeground) {
      requestUnlock();
    }
  }, [isPromptDue, isFocused, isForeground, requestUnlock]);
};
