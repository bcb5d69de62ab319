/** @typedef {import('./schema').components['schemas']} Schemas */

export const requestPasswordReset = (http, email) =>
  http.post('/auth/password-reset', { email });

/** @returns {Promise<Schemas['AuthResponse']>} */
export const confirmPasswordReset = async (http, { email, code, password }) =>
  (await http.post('/auth/password-reset/confirm', { email, code, password }))
    .data;

export const changePassword = (http, { currentPassword, newPassword }) =>
  http.post('/me/password', { currentPassword, newPassword });

/** Rejects with code 'wrong_password' unless password is the account's. */
export const verifyPassword = (http, password) =>
  http.post('/me/verify-password', { password });

export const revokeOtherSessions = http =>
  http.post('/me/sessions/revoke-others');

export const deleteMe = (http, password) =>
  http.post('/me/delete', { password });
