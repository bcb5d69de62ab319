import { useEffect, useState } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { MINUTE_MS } from '../utils/timeZones';

/** Returns epoch milliseconds, updated on each full minute and on foreground. */
export const useNow = () => {
  const { appState } = usePlatform();
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const delayMs = MINUTE_MS - (now % MINUTE_MS);
    const timer = setTimeout(() => setNow(Date.now()), delayMs);
    return () => clearTimeout(timer);
  }, [now]);

  useEffect(
    () =>
      appState.subscribe(state => {
        if (state === 'active') {
          setNow(Date.now());
        }
      }),
    [appState],
  );

  return now;
};
