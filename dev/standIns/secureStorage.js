import { KEYCHAIN_PREFIX } from './storage';

export const createSecureStorage = ({ storage }) => {
  let hasReadFailure = false;

  return {
    getItem: async key => {
      if (hasReadFailure) {
        throw new Error(`Keychain read failed for key=${key}`);
      }
      return storage.getItem(KEYCHAIN_PREFIX + key) ?? null;
    },
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(`value must be a string for key=${key}`);
      }
      storage.setItem(KEYCHAIN_PREFIX + key, value);
    },
    removeItem: async key => {
      storage.removeItem(KEYCHAIN_PREFIX + key);
    },

    // Test controls
    setReadFailure: isFailing => {
      hasReadFailure = isFailing;
    },
  };
};
