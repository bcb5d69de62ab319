import { useMemo } from 'react';

import { usePlatform } from '../contexts/PlatformContext';
import { getLocaleStore } from '../services/locale';
import { createFormatters } from '../utils/formatters';
import { useStoreState } from './useStoreState';

/** Returns formatters for the phone's locale, in timeZone or else the phone's zone. */
export const useFormatters = timeZone => {
  const settings = useStoreState(getLocaleStore(usePlatform()));
  return useMemo(
    () =>
      createFormatters({
        ...settings,
        timeZone: timeZone ?? settings.timeZone,
      }),
    [settings, timeZone],
  );
};
