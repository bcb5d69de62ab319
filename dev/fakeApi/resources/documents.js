import {
  listManagedRows,
  publishToParticipants,
  publishToTeam,
  requireManagedStudy,
} from '../access';
import {
  createConflictError,
  createValidationError,
  requireRow,
} from '../errors';
import {
  createPage,
  createWholeList,
  deleteRow,
  findById,
  getTimestamp,
  insertRow,
  pickFields,
  sortBy,
} from '../rows';
import { makePartial, parseAny, parseBody, parseName } from '../validation';
import { addNotification } from './notifications';
import { getDefaultStudyId } from './studies';

const DOCUMENT_SCHEMA = { title: parseName, category: parseAny };
const MIME_TYPES_BY_SIGNATURE = {
  '%PDF': 'application/pdf',
  '\x89PNG': 'image/png',
  '\xFF\xD8\xFF': 'image/jpeg',
};
const DEFAULT_FILE = {
  name: 'consent.pdf',
  bytes: new TextEncoder().encode('%PDF-1.4 << /Type /Page >>'),
};

const detectMimeType = bytes => {
  const header = String.fromCharCode(...bytes.subarray(0, 4));
  const signature = Object.keys(MIME_TYPES_BY_SIGNATURE).find(prefix =>
    header.startsWith(prefix),
  );
  if (!signature) {
    throw createValidationError({ file: 'unsupported_type' });
  }
  return MIME_TYPES_BY_SIGNATURE[signature];
};

const buildVersion = ({ id, file, version, uploaderName }) => ({
  id,
  version,
  uploaderName,
  bytes: file.bytes,
  fileName: file.name,
  mimeType: detectMimeType(file.bytes),
  sizeBytes: file.bytes.length,
  uploadedAt: getTimestamp(),
  openedAtByEnrolmentId: {},
});

/** `fields.file` is `{name, bytes}`. `versions` of the row is ordered newest first. */
const addDocument = (store, { file = DEFAULT_FILE, ...fields } = {}) => {
  const { id, uploaderName = 'Dana Whitfield' } = fields;
  return insertRow(store.documents, {
    studyId: fields.studyId ?? getDefaultStudyId(store),
    enrolmentId: null,
    title: 'Informed consent form',
    category: 'consent',
    versions: [buildVersion({ id, file, version: 1, uploaderName })],
    ...fields,
  });
};

const listAudience = (store, { studyId, enrolmentId }) =>
  store.enrolments.filter(
    row =>
      row.studyId === studyId &&
      row.status === 'active' &&
      [null, row.id].includes(enrolmentId),
  );

const findMember = (store, document, user) =>
  listAudience(store, document).find(row => row.participantId === user.id);

const listVisibleDocuments = (store, user, query) =>
  user.role === 'coordinator'
    ? listManagedRows(store, user, store.documents, query)
    : store.documents.filter(document => findMember(store, document, user));

const requireDocument = (store, { user, params }) =>
  requireRow(listVisibleDocuments(store, user), row => row.id === params.id);

const serializeMember = (store, document, enrolment) => ({
  enrolmentId: enrolment?.id ?? null,
  participantNumber: enrolment?.participantNumber ?? null,
  participantName:
    findById(store.users, enrolment?.participantId)?.displayName ?? null,
  openedAt: document.versions[0].openedAtByEnrolmentId[enrolment?.id] ?? null,
});

const listMembers = (store, document) =>
  sortBy(listAudience(store, document), row => row.participantNumber).map(row =>
    serializeMember(store, document, row),
  );

const serializeFile = version => ({
  ...pickFields(version, [
    'version',
    'fileName',
    'mimeType',
    'sizeBytes',
    'uploadedAt',
  ]),
  sha256: '0'.repeat(64),
});

const serializeDocument = (store, user, document) => {
  const addressee = findById(store.enrolments, document.enrolmentId);
  const members = user.role === 'coordinator' && listMembers(store, document);
  return {
    ...pickFields(document, ['id', 'studyId', 'title', 'category']),
    ...serializeFile(document.versions[0]),
    ...pickFields(serializeMember(store, document, addressee), [
      'enrolmentId',
      'participantNumber',
      'participantName',
    ]),
    participantId: addressee?.participantId ?? null,
    audienceCount: members ? members.length : null,
    openedCount: members ? members.filter(row => row.openedAt).length : null,
  };
};

const publishChange = (store, { studyId }) => {
  const resources = ['documents', 'notifications', 'visits'];
  publishToTeam(store, studyId, resources);
  publishToParticipants(store, studyId, resources);
};

const announceUpload = (store, document, event) => {
  listAudience(store, document).forEach(enrolment =>
    addNotification(store, {
      kind: 'document',
      enrolmentId: enrolment.id,
      documentId: document.id,
      details: { event, documentTitle: document.title },
    }),
  );
  publishChange(store, document);
};

const createDocument = (store, { user, body }) => {
  const values = parseBody(body, DOCUMENT_SCHEMA);
  const { id: studyId } = requireManagedStudy(store, user, body.studyId);
  const enrolmentId = body.participantId
    ? requireRow(
        listAudience(store, { studyId, enrolmentId: null }),
        row => row.participantId === body.participantId,
      ).id
    : null;
  let document = findById(store.documents, body.id);
  if (!document) {
    document = addDocument(store, {
      ...pickFields(body, ['id', 'file']),
      ...values,
      studyId,
      enrolmentId,
      uploaderName: user.displayName,
    });
    announceUpload(store, document, 'document_added');
  }
  if (document.enrolmentId !== enrolmentId) {
    throw createConflictError('id_conflict');
  }
  return serializeDocument(store, user, document);
};

const createVersion = (store, document, { user, body: { id, file } }) => {
  if (!findById(document.versions, id)) {
    const version = document.versions.length + 1;
    document.versions.unshift(
      buildVersion({ id, file, version, uploaderName: user.displayName }),
    );
    announceUpload(store, document, 'document_updated');
  }
  return serializeDocument(store, user, document);
};

const updateDocument = (store, document, { user, body }) => {
  Object.assign(document, parseBody(body, makePartial(DOCUMENT_SCHEMA)));
  publishChange(store, document);
  return serializeDocument(store, user, document);
};

const removeDocument = (store, document) => {
  deleteRow(store.documents, document);
  const isLinked = row => row.directionsDocId === document.id;
  store.visits.filter(isLinked).forEach(visit => {
    Object.assign(visit, { directionsDocId: null, version: visit.version + 1 });
  });
  store.visitTemplates.filter(isLinked).forEach(template => {
    template.directionsDocId = null;
  });
  publishChange(store, document);
};

const requireVersion = (document, version) =>
  requireRow(document.versions, row => row.version === Number(version));

const downloadFile = (store, document, { user, query }) => {
  const [current] = document.versions;
  const requested = requireVersion(document, query.version ?? current.version);
  if (user.role === 'participant' && requested !== current) {
    throw createConflictError('version_conflict');
  }
  return requested.bytes;
};

const recordOpening = (store, document, { user, body }) => {
  const { openedAtByEnrolmentId } = requireVersion(document, body.version);
  openedAtByEnrolmentId[findMember(store, document, user).id] ??=
    body.openedAt ?? getTimestamp();
  publishToTeam(store, document.studyId, ['documents']);
};

const listDocuments = (store, { user, query }) =>
  createWholeList(
    sortBy(
      listVisibleDocuments(store, user, query),
      document => document.versions[0].uploadedAt,
    )
      .reverse()
      .map(document => serializeDocument(store, user, document)),
  );

const getDocument = (store, document, { user }) =>
  serializeDocument(store, user, document);

const listVersions = (store, document) =>
  createWholeList(
    document.versions.map(version => ({
      ...serializeFile(version),
      uploaderName: version.uploaderName,
    })),
  );

const getAudiencePage = (store, document, { query }) =>
  createPage(listMembers(store, document), query);

/** Returns a route under /documents/:id whose handler takes the visible document. */
const createRoute = (method, subpath, handle, options) => ({
  ...options,
  method,
  path: `/documents/:id${subpath}`,
  handle: (store, request) =>
    handle(store, requireDocument(store, request), request),
});

const role = 'coordinator';

export const tables = ['documents'];
export const seeders = { addDocument };
export const routes = [
  { method: 'GET', path: '/documents', handle: listDocuments },
  {
    method: 'POST',
    path: '/documents',
    role,
    status: 201,
    handle: createDocument,
  },
  createRoute('GET', '', getDocument),
  createRoute('PATCH', '', updateDocument, { role }),
  createRoute('DELETE', '', removeDocument, { role }),
  createRoute('GET', '/file', downloadFile, {
    contentType: 'application/octet-stream',
  }),
  createRoute('GET', '/versions', listVersions, { role }),
  createRoute('POST', '/versions', createVersion, { role, status: 201 }),
  createRoute('GET', '/audience', getAudiencePage, { role }),
  createRoute('POST', '/opened', recordOpening, { role: 'participant' }),
];
