import { usePlatform } from '../../contexts/PlatformContext';
import { getSessionStore } from '../../services/account/session';
import { useStoreState } from '../useStoreState';

/** Returns the session store's actions and current state. */
export const useSession = () => {
  const sessionStore = getSessionStore(usePlatform());
  return { ...sessionStore, ...useStoreState(sessionStore) };
};
