/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ParticipantEnrolment']>} */
export const redeemEnrolmentCode = async (http, code) =>
  (await http.post('/enrolments/redeem', { code })).data;

/** @returns {Promise<Schemas['StudyRead']>} */
export const redeemInvitationCode = async (http, code) =>
  (await http.post('/invitations/redeem', { code })).data;

/** @returns {Promise<Schemas['AuthResponse']>} */
export const registerWithInvitation = async (http, registration) =>
  (await http.post('/invitations/register', registration)).data;
