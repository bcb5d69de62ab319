/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Team']>} */
export const fetchTeam = async (http, studyId) =>
  (await http.get(`/studies/${studyId}/team`)).data;

export const createInvitation = (http, { studyId, ...invitation }) =>
  http.post(`/studies/${studyId}/invitations`, invitation);

export const deleteInvitation = (http, { studyId, id }) =>
  http.delete(`/studies/${studyId}/invitations/${id}`);

export const removeMember = (http, { studyId, id }) =>
  http.delete(`/studies/${studyId}/members/${id}`);
