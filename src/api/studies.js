/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StudyRead'][]>} */
export const fetchStudies = async http =>
  (await http.get('/studies')).data.items;

/** @returns {Promise<Schemas['StudyRead']>} */
export const fetchStudy = async (http, studyId) =>
  (await http.get(`/studies/${studyId}`)).data;

/** @returns {Promise<Schemas['StudySummary']>} */
export const fetchStudySummary = async (http, studyId) =>
  (await http.get(`/studies/${studyId}/summary`)).data;

/** @returns {Promise<Schemas['StudyRead']>} */
export const createStudy = async (http, study) =>
  (await http.post('/studies', study)).data;

/** @returns {Promise<Schemas['StudyRead']>} */
export const updateStudy = async (http, { id, ...changes }) =>
  (await http.patch(`/studies/${id}`, changes)).data;
