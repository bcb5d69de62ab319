import { groupByKey } from './collections';
import { matchesSearchQuery } from './searchText';

export const searchFaqs = (faqs, query) =>
  faqs.filter(({ category, question, answer }) =>
    matchesSearchQuery(`${category} ${question} ${answer}`, query),
  );

/** Groups faqs by study and category. Groups are ordered by their first FAQ. */
export const groupFaqs = faqs =>
  Array.from(
    groupByKey(faqs, faq => `${faq.studyId}:${faq.category}`),
    ([id, groupedFaqs]) => {
      const [{ studyId, category }] = groupedFaqs;
      return { id, studyId, category, faqs: groupedFaqs };
    },
  );
