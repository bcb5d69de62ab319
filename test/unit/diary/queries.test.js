import {
  listEntriesInRange,
  readEntryPage,
} from '../../../src/database/diary/entryQueries';
import {
  loadEditorData,
  removeEntry,
  saveEntry,
} from '../../../src/services/diary/entries';
import { openDiary } from '../../support/app/diaryStorage';
import {
  createEntry,
  createNumberedEntries,
} from '../../support/data/diaryEntries';

const getTitles = entries => entries.map(entry => entry.title);

const readAllTitles = async (diary, filter) => {
  const titles = [];
  let cursor;
  do {
    const options = { ...filter, cursor };
    const page = await diary.read(database => readEntryPage(database, options));
    titles.push(...getTitles(page.entries));
    cursor = page.nextCursor;
  } while (cursor);
  return titles;
};

describe('paging', () => {
  test.each([{}, { type: 'note' }, { searchText: 'entry' }])(
    'returns each entry once, newest first, for filter %j',
    async filter => {
      const entries = createNumberedEntries(65).reverse();
      const { diary } = await openDiary({ entries });

      expect(await readAllTitles(diary, filter)).toEqual(getTitles(entries));
    },
  );

  test.each([{}, { searchText: 'entry' }])(
    'skips no entry of several types with equal times, for filter %j',
    async filter => {
      const entries = Array.from({ length: 45 }, (_, index) =>
        createEntry({
          title: `Entry ${index}`,
          type: index % 2 ? 'note' : 'symptom',
        }),
      );
      const { diary } = await openDiary({ entries });

      expect(await readAllTitles(diary, filter)).toEqual(
        getTitles(entries).reverse(),
      );
    },
  );
});

describe('search', () => {
  const ENTRIES = [
    createEntry({ title: 'Náusea', body: 'Después de comer' }),
    createEntry({ title: 'Tablet', type: 'medication', dose: '10mg' }),
    createEntry({ title: 'Тошнота', body: '今天头痛 صُداع 🤢' }),
    createEntry({ title: 'Question', type: 'note', body: "Can't take tablet" }),
    createEntry({ title: 'Pseudopseudohypoparathyroidism' }),
  ];

  test.each([
    ['NAUSEA', ['Náusea']],
    ['  náu ', ['Náusea']],
    ['comer despues', ['Náusea']],
    ['10 mg', ['Tablet']],
    ['tablet', ['Question', 'Tablet']],
    ['can’t', ['Question']],
    ['тошн', ['Тошнота']],
    ['头痛', ['Тошнота']],
    ['صداع', ['Тошнота']],
    ['🤢', ['Тошнота']],
    ['pseudopseudohypoparathyroidism', ['Pseudopseudohypoparathyroidism']],
    ['nausea tablet', []],
    ['"; DROP TABLE entries; --', []],
  ])('for %j finds %j', async (searchText, expected) => {
    const { diary } = await openDiary({ entries: ENTRIES });

    expect(await readAllTitles(diary, { searchText })).toEqual(expected);
  });

  test('combines with the type filter', async () => {
    const { diary } = await openDiary({ entries: ENTRIES });

    expect(
      await readAllTitles(diary, { searchText: 'tablet', type: 'note' }),
    ).toEqual(['Question']);
  });

  test('follows an edit', async () => {
    const entry = createEntry({ title: 'Headache' });
    const { diary } = await openDiary({ entries: [entry] });

    await saveEntry(diary, entry.id, { ...entry, title: 'Migraine' });

    expect(await readAllTitles(diary, { searchText: 'head' })).toEqual([]);
    expect(await readAllTitles(diary, { searchText: 'mig' })).toEqual([
      'Migraine',
    ]);
  });

  test('keeps no word of a deleted entry', async () => {
    const entry = createEntry();
    const { diary } = await openDiary({ entries: [entry] });

    await removeEntry(diary, entry.id);

    const { rows } = await diary.read(database =>
      database.execute('SELECT term FROM entry_terms'),
    );
    expect(rows).toEqual([]);
  });
});

test('a range includes its first and last day whole, and no other', async () => {
  const { diary } = await openDiary({
    entries: [
      '2027-02-28T23:59-05:00',
      '2027-03-01T00:00-05:00',
      '2027-03-15T12:00-04:00',
      '2027-03-31T23:59:59-04:00',
      '2027-04-01T00:00-04:00',
    ].map(at => createEntry({ at })),
  });
  const range = { startDate: '2027-03-01', endDate: '2027-03-31' };

  const entries = await diary.read(database =>
    listEntriesInRange(database, range),
  );

  expect(entries.map(entry => entry.date)).toEqual([
    '2027-03-31',
    '2027-03-15',
    '2027-03-01',
  ]);
});

test('suggests each recent medication and dose, and each symptom, once', async () => {
  const { diary } = await openDiary({
    entries: [
      { title: 'headache ' },
      { title: 'Headache' },
      { type: 'note', title: 'Question' },
      { type: 'medication', title: 'Tablet', dose: '10 mg' },
      { type: 'medication', title: 'Tablet', dose: '20 mg' },
      { type: 'medication', title: 'Tablet', dose: '10 mg' },
    ].map(createEntry),
  });

  const { suggestions } = await loadEditorData(diary, null);

  expect(suggestions.map(({ title, dose }) => [title, dose])).toEqual([
    ['Tablet', '10 mg'],
    ['Tablet', '20 mg'],
    ['Headache', null],
  ]);
});
