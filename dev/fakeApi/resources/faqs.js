import {
  listActiveEnrolments,
  listManagedRows,
  publishToParticipants,
  publishToTeam,
  requireManagedRow,
  requireManagedStudy,
} from '../access';
import { createConflictError } from '../errors';
import {
  applyChanges,
  createWholeList,
  deleteRow,
  findById,
  insertRow,
  pickFields,
  sortBy,
} from '../rows';
import { createTextParser, makePartial, parseBody } from '../validation';
import { getDefaultStudyId } from './studies';

const FAQ_SCHEMA = {
  category: createTextParser(60),
  question: createTextParser(200),
  answer: createTextParser(4000),
};

const addFaq = (store, fields) =>
  insertRow(store.faqs, {
    studyId: fields?.studyId ?? getDefaultStudyId(store),
    category: 'General',
    question: 'Can I leave the study?',
    answer: 'Yes, at any time.',
    sortOrder: Math.max(-1, ...store.faqs.map(faq => faq.sortOrder)) + 1,
    ...fields,
  });

const publishChange = (store, studyId) => {
  publishToTeam(store, studyId, ['faqs']);
  publishToParticipants(store, studyId, ['faqs']);
};

const sortFaqs = faqs => sortBy(faqs, faq => faq.sortOrder);

const listStudyFaqs = (store, user, studyId) =>
  sortFaqs(listManagedRows(store, user, store.faqs, { studyId }));

const listFaqs = (store, { user, query }) =>
  createWholeList(
    user.role === 'coordinator'
      ? listStudyFaqs(store, user, query.studyId)
      : listActiveEnrolments(store, user).flatMap(({ studyId }) =>
          sortFaqs(store.faqs.filter(faq => faq.studyId === studyId)),
        ),
  );

const createFaq = (store, { user, body }) => {
  const values = parseBody(body, FAQ_SCHEMA);
  const { id: studyId } = requireManagedStudy(store, user, body.studyId);
  const faq =
    findById(store.faqs, body.id) ??
    addFaq(store, { id: body.id, studyId, ...values });
  publishChange(store, studyId);
  return faq;
};

const updateFaq = (store, { user, params, body }) => {
  const faq = requireManagedRow(store, user, store.faqs, params.id);
  applyChanges(faq, parseBody(body, makePartial(FAQ_SCHEMA)));
  publishChange(store, faq.studyId);
  return faq;
};

const deleteFaq = (store, { user, params }) => {
  const faq = requireManagedRow(store, user, store.faqs, params.id);
  deleteRow(store.faqs, faq);
  publishChange(store, faq.studyId);
};

const reorderFaqs = (store, { user, body: { studyId, faqIds } }) => {
  const faqs = listStudyFaqs(store, user, studyId);
  if (
    faqs.length !== faqIds.length ||
    faqs.some(faq => !faqIds.includes(faq.id))
  ) {
    throw createConflictError('version_conflict');
  }
  faqs.forEach(faq => applyChanges(faq, { sortOrder: faqIds.indexOf(faq.id) }));
  publishChange(store, studyId);
};

const copyFaqs = (store, { user, body: { studyId, sourceStudyId } }) => {
  const questions = listStudyFaqs(store, user, studyId).map(
    faq => faq.question,
  );
  const copies = listStudyFaqs(store, user, sourceStudyId)
    .filter(faq => !questions.includes(faq.question))
    .map(faq =>
      addFaq(store, { ...pickFields(faq, Object.keys(FAQ_SCHEMA)), studyId }),
    );
  publishChange(store, studyId);
  return createWholeList(copies);
};

const role = 'coordinator';

export const tables = ['faqs'];
export const seeders = { addFaq };
export const routes = [
  { method: 'GET', path: '/faqs', handle: listFaqs },
  { method: 'POST', path: '/faqs', role, status: 201, handle: createFaq },
  { method: 'POST', path: '/faqs/reorder', role, handle: reorderFaqs },
  { method: 'POST', path: '/faqs/copy', role, status: 201, handle: copyFaqs },
  { method: 'PATCH', path: '/faqs/:id', role, handle: updateFaq },
  { method: 'DELETE', path: '/faqs/:id', role, handle: deleteFaq },
];
