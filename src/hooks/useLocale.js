import { usePlatform } from '../contexts/PlatformContext';
import { getLocaleStore } from '../services/locale';
import { useStoreState } from './useStoreState';

/** Returns the result of readLocaleSettings, with selectedLanguage and selectLanguage. */
export const useLocale = () => {
  const localeStore = getLocaleStore(usePlatform());
  const state = useStoreState(localeStore);
  return { ...state, selectLanguage: localeStore.selectLanguage };
};
