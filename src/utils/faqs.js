import { matchesSearchQuery } from './searchText';

export const searchFaqs = (faqs, query) =>
  faqs.filter(({ category, question, answer }) =>
    matchesSearchQuery(`${category} ${question} ${answer}`, query),
  );

/** Groups faqs by study and category. A group stands where its first FAQ does. */
export const groupFaqs = faqs => {
  const groupsById = new Map();
  faqs.forEach(faq => {
    const { studyId, category } = faq;
    const id = `${studyId}:${category}`;
    if (!groupsById.has(id)) {
      groupsById.set(id, { id, studyId, category, faqs: [] });
    }
    groupsById.get(id).faqs.push(faq);
  });
  return [...groupsById.values()];
};
