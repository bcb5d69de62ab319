import { i18n } from '../i18n';
import { createFormatters } from '../utils/formatters';
import { readLocaleSettings } from '../utils/localeSettings';
import { memoizeByObject } from '../utils/memoizeByObject';
import { createStore } from '../utils/store';

const LANGUAGE_KEY = 'language';

const createLocaleStore = ({ device, secureStorage }) => {
  const store = createStore({
    ...readLocaleSettings(device, null),
    selectedLanguage: null,
  });

  const applyLanguage = selectedLanguage => {
    const settings = readLocaleSettings(device, selectedLanguage);
    if (i18n.language !== settings.language) {
      i18n.changeLanguage(settings.language);
    }
    store.setState({ ...settings, selectedLanguage });
  };

  applyLanguage(null);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    getFormatters: () => createFormatters(store.getState()),
    /** Loads the language chosen in Settings. */
    restore: async () =>
      applyLanguage((await secureStorage.getItem(LANGUAGE_KEY)) || null),
    /** Rereads the phone's zone and locale, which can change while the app runs. */
    refresh: () => applyLanguage(store.getState().selectedLanguage),
    /** Stores language for this phone; null follows the phone's own. */
    selectLanguage: async language => {
      await secureStorage.setItem(LANGUAGE_KEY, language ?? '');
      applyLanguage(language);
    },
  };
};

/** Returns the platform's locale store, which screens and background tasks share. */
export const getLocaleStore = memoizeByObject(createLocaleStore);
