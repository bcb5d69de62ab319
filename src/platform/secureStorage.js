import EncryptedStorage from 'react-native-encrypted-storage';

export const secureStorage = {
  /** Resolves null for a missing key. A rejection means unreadable, not missing. */
  getItem: async key => (await EncryptedStorage.getItem(key)) ?? null,

  setItem: async (key, value) => {
    await EncryptedStorage.setItem(key, value);
  },

  removeItem: async key => {
    // iOS rejects the removal of a missing key.
    if ((await secureStorage.getItem(key)) !== null) {
      await EncryptedStorage.removeItem(key);
    }
  },
};
