/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param params `{studyId, visitId, enrolmentId, cursor}`
 * @returns {Promise<{items: Schemas['AuditEventRead'][], nextCursor: ?string}>}
 */
export const fetchAuditEvents = async (http, params) =>
  (await http.get('/audit-events', { params })).data;

export const getAuditExportPath = studyId =>
  `/studies/${studyId}/audit-events/export`;
