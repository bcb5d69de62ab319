import { useMemo } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';

/** Returns the `context` parameter of the sync services. */
export const useSyncContext = () => {
  const platform = usePlatform();
  const account = useAccount();
  return useMemo(() => ({ platform, account }), [platform, account]);
};
