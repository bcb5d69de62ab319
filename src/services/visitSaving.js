import { createVisit, fetchVisit, updateVisit } from '../api/visits';
import {
  getVisitChanges,
  mergeVisitContent,
} from '../utils/visits/visitContent';

const isEmpty = changes => Object.keys(changes).length === 0;

/**
 * Creates the visit. A retry after a lost response returns the row of the first
 * attempt, so edits made since then follow in an update.
 */
export const bookVisit = async (http, { content, ...identifiers }) => {
  const { status, ...fields } = content;
  const visit = await createVisit(http, { ...identifiers, ...fields });
  const changes = getVisitChanges(visit, { ...fields, status: visit.status });
  return isEmpty(changes)
    ? visit
    : updateVisit(http, { id: visit.id, version: visit.version, ...changes });
};

/**
 * Saves what content changes in baseVisit, against baseVisit.version. A conflict
 * counts as success if the server's row already has every change, as it does on
 * a retry after a lost response.
 */
export const saveVisitChanges = async (
  http,
  { baseVisit, content, reason },
) => {
  const { id, version } = baseVisit;
  const changes = getVisitChanges(baseVisit, content);
  try {
    return await updateVisit(http, { id, version, reason, ...changes });
  } catch (error) {
    if (error.code !== 'version_conflict') {
      throw error;
    }
    const latestVisit = await fetchVisit(http, id);
    const merged = mergeVisitContent(baseVisit, content, latestVisit);
    if (!isEmpty(getVisitChanges(latestVisit, merged))) {
      throw error;
    }
    return latestVisit;
  }
};
