/** @typedef {{documentId: string, version: number, openedAt: string}} Opening */

/** @returns {Promise<Opening[]>} The openings that the server has not acknowledged. */
export const listPendingOpenings = async database => {
  const { rows } = await database.execute(
    'SELECT document_id AS documentId, version, opened_at AS openedAt FROM pending_openings',
  );
  return rows;
};

/** Keeps the earlier openedAt if this version is already pending. */
export const savePendingOpening = (
  database,
  { documentId, version, openedAt },
) =>
  database.execute(
    'INSERT OR IGNORE INTO pending_openings (document_id, version, opened_at) VALUES (?, ?, ?)',
    [documentId, version, openedAt],
  );

export const deletePendingOpening = (database, { documentId, version }) =>
  database.execute(
    'DELETE FROM pending_openings WHERE document_id = ? AND version = ?',
    [documentId, version],
  );

export const deleteAllPendingOpenings = database =>
  database.execute('DELETE FROM pending_openings');
