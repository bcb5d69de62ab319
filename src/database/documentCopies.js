/**
 * @typedef {{documentId: string, version: number, mimeType: string, fileName: string}} DocumentCopy
 * fileName is relative, because the app's directory moves when iOS updates it.
 */

/** @returns {Promise<DocumentCopy[]>} */
export const listDocumentCopies = async database => {
  const { rows } = await database.execute(
    'SELECT document_id AS documentId, version, mime_type AS mimeType, file_name AS fileName FROM document_copies',
  );
  return rows;
};

export const saveDocumentCopy = (
  database,
  { documentId, version, mimeType, fileName },
) =>
  database.execute(
    'INSERT OR REPLACE INTO document_copies (document_id, version, mime_type, file_name) VALUES (?, ?, ?, ?)',
    [documentId, version, mimeType, fileName],
  );

export const deleteDocumentCopy = (database, documentId) =>
  database.execute('DELETE FROM document_copies WHERE document_id = ?', [
    documentId,
  ]);

export const deleteAllDocumentCopies = database =>
  database.execute('DELETE FROM document_copies');
