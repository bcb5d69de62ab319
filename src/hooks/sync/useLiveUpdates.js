import { useEffect } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { usePlatform } from '../../contexts/PlatformContext';
import { startLiveUpdates } from '../../services/queries/liveUpdates';

export const useLiveUpdates = () => {
  const platform = usePlatform();
  const account = useAccount();
  useEffect(() => startLiveUpdates({ platform, account }), [platform, account]);
};
