import { useAccount } from '../contexts/AccountContext';
import { useStoreState } from './useStoreState';

/** Returns [value, setValue] for a setting of this account on this phone. setValue is async. */
export const usePreference = (name, defaultValue) => {
  const { preferences } = useAccount();
  const value = useStoreState(preferences)[name] ?? defaultValue;
  return [value, newValue => preferences.set(name, newValue)];
};
