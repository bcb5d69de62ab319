/** @typedef {import('./schema').components['schemas']['DocumentRead']} Document */
/** @typedef {import('./schema').components['schemas']['VersionRead']} DocumentVersion */

// Allows 25 MB at about 250 kbit/s.
const UPLOAD_TIMEOUT_MS = 15 * 60000;

/**
 * @param {string} [studyId] Omitted by a participant, who gets the documents of all their studies.
 * @returns {Promise<Document[]>}
 */
export const fetchDocuments = async (http, studyId) =>
  (await http.get('/documents', { params: { studyId } })).data.items;

/** @returns {Promise<Document>} */
export const fetchDocument = async (http, documentId) =>
  (await http.get(`/documents/${documentId}`)).data;

/** @returns {Promise<DocumentVersion[]>} Newest first. */
export const fetchDocumentVersions = async (http, documentId) =>
  (await http.get(`/documents/${documentId}/versions`)).data.items;

/** Returns a page of the participants who may see the document, each with `openedAt`. */
export const fetchDocumentAudience = async (http, { documentId, cursor }) =>
  (await http.get(`/documents/${documentId}/audience`, { params: { cursor } }))
    .data;

export const getDocumentFilePath = ({ id, version }) =>
  `/documents/${id}/file?version=${version}`;

const postUpload = async (http, path, { signal, onProgress, ...fields }) => {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .forEach(([name, value]) => form.append(name, value));
  const response = await http.post(path, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: event => onProgress(event.progress ?? 0),
  });
  return response.data;
};

/**
 * @param upload The form's fields, with `signal` and `onProgress(fraction)`.
 * @returns {Promise<Document>}
 */
export const createDocument = (http, upload) =>
  postUpload(http, '/documents', upload);

/** @returns {Promise<Document>} */
export const createDocumentVersion = (http, { documentId, ...upload }) =>
  postUpload(http, `/documents/${documentId}/versions`, upload);

/** @returns {Promise<Document>} */
export const updateDocument = async (http, { id, ...changes }) =>
  (await http.patch(`/documents/${id}`, changes)).data;

export const removeDocument = (http, documentId) =>
  http.delete(`/documents/${documentId}`);

export const reportOpening = (http, { documentId, version, openedAt }) =>
  http.post(`/documents/${documentId}/opened`, { version, openedAt });
