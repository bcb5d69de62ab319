/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['VisitTemplateRead'][]>} */
export const fetchVisitTemplates = async (http, studyId) =>
  (await http.get('/visit-templates', { params: { studyId } })).data.items;

export const createVisitTemplate = (http, template) =>
  http.post('/visit-templates', template);

export const updateVisitTemplate = (http, { id, ...changes }) =>
  http.patch(`/visit-templates/${id}`, changes);

export const deleteVisitTemplate = (http, templateId) =>
  http.delete(`/visit-templates/${templateId}`);

/** @returns {Promise<Schemas['ProposedVisit'][]>} */
export const fetchScheduleProposal = async (
  http,
  { enrolmentId, baselineDate },
) =>
  (
    await http.get(`/enrolments/${enrolmentId}/schedule-proposal`, {
      params: { baselineDate },
    })
  ).data.items;

/** @returns {Promise<Schemas['VisitRead'][]>} */
export const createVisitsFromTemplates = async (
  http,
  { enrolmentId, ...schedule },
) =>
  (await http.post(`/enrolments/${enrolmentId}/schedule`, schedule)).data.items;
