/** @typedef {import('./schema').components['schemas']['EnrolmentRead']} Enrolment */

/** @returns {Promise<{items: Enrolment[], nextCursor: ?string}>} */
export const fetchEnrolments = async (http, params) =>
  (await http.get('/enrolments', { params })).data;

/** @returns {Promise<Enrolment>} */
export const fetchEnrolment = async (http, enrolmentId) =>
  (await http.get(`/enrolments/${enrolmentId}`)).data;

/** @returns {Promise<Enrolment>} */
export const createEnrolment = async (http, enrolment) =>
  (await http.post('/enrolments', enrolment)).data;

/** @returns {Promise<Enrolment>} */
export const updateEnrolment = async (http, { id, phone }) =>
  (await http.patch(`/enrolments/${id}`, { phone })).data;

/** @returns {Promise<Enrolment>} */
export const reissueCode = async (http, { id, sendSms }) =>
  (await http.post(`/enrolments/${id}/reissue`, { sendSms })).data;

/** @returns {Promise<Enrolment>} */
export const withdrawEnrolment = async (http, { id, reason }) =>
  (await http.post(`/enrolments/${id}/withdraw`, { reason })).data;
