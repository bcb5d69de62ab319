/** @typedef {import('./schema').components['schemas']['FaqRead']} Faq */

/**
 * @param {string} [studyId] Omitted by a participant, who gets the FAQs of all their studies.
 * @returns {Promise<Faq[]>}
 */
export const fetchFaqs = async (http, studyId) =>
  (await http.get('/faqs', { params: { studyId } })).data.items;

/** @returns {Promise<Faq>} */
export const createFaq = async (http, faq) =>
  (await http.post('/faqs', faq)).data;

/** @returns {Promise<Faq>} */
export const updateFaq = async (http, { id, ...changes }) =>
  (await http.patch(`/faqs/${id}`, changes)).data;

export const deleteFaq = (http, faqId) => http.delete(`/faqs/${faqId}`);

export const reorderFaqs = (http, { studyId, faqIds }) =>
  http.post('/faqs/reorder', { studyId, faqIds });

/** @returns {Promise<Faq[]>} The copies that were created. */
export const copyFaqs = async (http, { studyId, sourceStudyId }) =>
  (await http.post('/faqs/copy', { studyId, sourceStudyId })).data.items;
