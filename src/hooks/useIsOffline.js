import { useAccount } from '../contexts/AccountContext';
import { useStoreState } from './useStoreState';

/** Returns true when the phone has no network or the last request got no response. */
export const useIsOffline = () => {
  const { isConnected, isReachable } = useStoreState(useAccount().connectivity);
  return !isConnected || !isReachable;
};
