/** @typedef {import('./schema').components['schemas']} Schemas */

const SIGN_OUT_TIMEOUT_MS = 4000;

/** @returns {Promise<Schemas['AuthResponse']>} */
export const signIn = async (http, credentials) =>
  (await http.post('/auth/sign-in', credentials)).data;

/** @returns {Promise<Schemas['AuthResponse']>} */
export const register = async (http, registration) =>
  (await http.post('/auth/register', registration)).data;

export const signOut = http =>
  http.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
