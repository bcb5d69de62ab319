import { i18n } from '../../../src/i18n';
import {
  formatFileSize,
  listLinkableDocuments,
} from '../../../src/utils/documents';

test.each([
  ['en', 1, '1 KB'],
  ['en', 421888, '412 KB'],
  ['en', 1048575, '1 MB'],
  ['en', 1258291, '1.2 MB'],
  ['es', 1258291, '1,2 MB'],
])('in %s, %i bytes read as %s', async (language, sizeBytes, expected) => {
  await i18n.changeLanguage(language);

  expect(formatFileSize(sizeBytes)).toBe(expected);
});

describe('listLinkableDocuments', () => {
  const documents = [
    { title: 'Consent', category: 'consent', enrolmentId: null },
    { title: 'Map', category: 'directions', enrolmentId: null },
    { title: 'Own', category: 'other', enrolmentId: 'a', participantId: 'me' },
    { title: 'B', category: 'other', enrolmentId: 'b', participantId: 'other' },
    { title: 'C', category: 'other', enrolmentId: 'c', participantId: null },
  ];
  const listTitles = participantId =>
    listLinkableDocuments(documents, participantId).map(({ title }) => title);

  test("a visit may link the study's and its participant's, directions first", () => {
    expect(listTitles('me')).toEqual(['Map', 'Consent', 'Own']);
  });

  test('a template may link no personal document, even of a deleted account', () => {
    expect(listTitles(null)).toEqual(['Map', 'Consent']);
  });
});
