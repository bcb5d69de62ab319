/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Me']['enrolments'][number]>} */
export const redeemEnrolmentCode = async (http, code) =>
  (await http.post('/enrolments/redeem', { code })).data;

/** @returns {Promise<Schemas['Study']>} */
export const redeemInvitationCode = async (http, code) =>
  (await http.post('/invitations/redeem', { code })).data;

/** @returns {Promise<Schemas['SignInResult']>} */
export const registerWithInvitation = async (http, registration) =>
  (await http.post('/invitations/register', registration)).data;
