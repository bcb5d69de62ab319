/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ActionItemList']>} */
export const fetchActionItems = async (http, studyId) =>
  (await http.get('/action-items', { params: { studyId } })).data;

export const declineRescheduleRequest = (http, { id, note }) =>
  http.post(`/visits/${id}/reschedule-request/decline`, { note });

export const markParticipantContacted = (http, { id, version }) =>
  http.post(`/visits/${id}/contacted`, { version });
