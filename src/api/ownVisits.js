/** @typedef {import('./schema').components['schemas']['VisitRead']} Visit */

/**
 * Fetches the participant's whole visit list.
 *
 * @param {{etag: string, items: Visit[]}} [cached] Returned as is on a 304.
 * @returns {Promise<{etag: string, items: Visit[]}>}
 */
export const fetchOwnVisits = async (http, cached) => {
  const response = await http.get('/visits', {
    headers: cached?.etag ? { 'If-None-Match': cached.etag } : {},
    validateStatus: status => status === 200 || status === 304,
  });
  if (response.status === 304) {
    return cached;
  }
  const { items } = response.data;
  // A captive portal can answer 200 with a page; that is not an empty plan.
  if (!Array.isArray(items)) {
    throw new TypeError('The response to GET /visits has no items array');
  }
  return { etag: response.headers.etag, items };
};

/** @returns {Promise<Visit>} */
export const confirmVisit = async (http, { id, version }) =>
  (await http.post(`/visits/${id}/confirm`, { version })).data;

/** @returns {Promise<Visit>} */
export const requestReschedule = async (http, { id, version, note }) =>
  (await http.post(`/visits/${id}/reschedule-request`, { version, note })).data;

export const markVisitSeen = (http, { id, version }) =>
  http.post(`/visits/${id}/seen`, { version });
