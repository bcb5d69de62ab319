/** @typedef {import('./schema').components['schemas']} Schemas */

export const requestPasswordReset = (http, email) =>
  http.post('/auth/password-reset', { email });

/** @returns {Promise<Schemas['SignInResult']>} */
export const confirmPasswordReset = async (http, { email, code, password }) =>
  (await http.post('/auth/password-reset/confirm', { email, code, password }))
    .data;

export const changePassword = (http, { currentPassword, newPassword }) =>
  http.post('/me/password', { currentPassword, newPassword });

export const revokeOtherSessions = http =>
  http.post('/me/sessions/revoke-others');

export const deleteMe = (http, password) =>
  http.post('/me/delete', { password });
