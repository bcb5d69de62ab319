/** @typedef {import('./schema').components['schemas']['VisitRead']} Visit */

/** @returns {Promise<{items: Visit[], nextCursor: ?string}>} */
export const fetchVisits = async (http, params) =>
  (await http.get('/visits', { params })).data;

/** @returns {Promise<Visit>} */
export const fetchVisit = async (http, visitId) =>
  (await http.get(`/visits/${visitId}`)).data;

/** @returns {Promise<Visit>} */
export const createVisit = async (http, visit) =>
  (await http.post('/visits', visit)).data;

/** @returns {Promise<Visit>} */
export const updateVisit = async (http, { id, ...changes }) =>
  (await http.patch(`/visits/${id}`, changes)).data;

export const voidVisit = (http, { id, reason }) =>
  http.post(`/visits/${id}/void`, { reason });
