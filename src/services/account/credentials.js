const STORAGE_KEY = 'credentials';

export const saveCredentials = ({ secureStorage }, credentials) =>
  secureStorage.setItem(STORAGE_KEY, JSON.stringify(credentials));

export const removeCredentials = ({ secureStorage }) =>
  secureStorage.removeItem(STORAGE_KEY);

/**
 * Returns {accessToken, userId, role} during a session, {userId, role, endReason}
 * during its clean-up, {endReason} after an expiry, and otherwise null. The iOS
 * keychain survives an uninstall, so a value without the marker file is discarded.
 */
export const loadCredentials = async platform => {
  const { files, secureStorage } = platform;
  const markerPath = `${files.privateDirectory}/installed`;
  if (!(await files.exists(markerPath))) {
    await removeCredentials(platform);
    await files.writeText(markerPath, 'installed');
  }
  return JSON.parse(await secureStorage.getItem(STORAGE_KEY));
};
