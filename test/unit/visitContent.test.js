import {
  getVisitChanges,
  isNotifyingChange,
  mergeVisitContent,
} from '../../src/utils/visits/visitContent';

const FAST = { id: 'a', text: 'Fast', remindOffsetMin: 480 };
const BRING = { id: 'b', text: 'Bring tablets', remindOffsetMin: 90 };
const NEW_ROW = { text: 'No coffee', remindOffsetMin: 60 };

const VISIT = {
  title: 'Check-up',
  startsAt: '2027-03-09T14:00:00Z',
  durationMin: 60,
  location: 'Room 2',
  status: 'scheduled',
  directionsDocId: null,
  instructions: [FAST],
};

describe('getVisitChanges', () => {
  test('ignores how an instant is written', () => {
    expect(
      getVisitChanges(VISIT, {
        ...VISIT,
        startsAt: '2027-03-09T14:00:00.000Z',
      }),
    ).toEqual({});
  });

  test('names the status when a cancelled visit moves, so that it stays cancelled', () => {
    const visit = { ...VISIT, status: 'cancelled' };
    const startsAt = '2027-03-10T14:00:00Z';

    expect(getVisitChanges(visit, { ...visit, startsAt })).toEqual({
      startsAt,
      status: 'cancelled',
    });
  });
});

test.each([
  [{ location: 'Room 3' }, true],
  [{ status: 'cancelled' }, true],
  [{ status: 'completed' }, false],
  [{ directionsDocId: 'document' }, false],
])('isNotifyingChange for %j is %s', (changes, expected) => {
  expect(isNotifyingChange(VISIT, { ...VISIT, ...changes })).toBe(expected);
});

describe('mergeVisitContent', () => {
  const editedFast = { ...FAST, text: 'Fast overnight' };

  test('prefers the edit when both sides changed a field', () => {
    const merged = mergeVisitContent(
      VISIT,
      { ...VISIT, title: 'Edited' },
      { ...VISIT, title: 'Latest' },
    );

    expect(merged.title).toBe('Edited');
  });

  test.each([
    [
      'keeps the additions of both sides',
      [FAST, NEW_ROW],
      [FAST, BRING],
      [FAST, BRING, NEW_ROW],
    ],
    ['applies a removal beside a remote addition', [], [FAST, BRING], [BRING]],
    [
      'keeps a remote edit of an unedited instruction',
      [FAST, NEW_ROW],
      [editedFast],
      [editedFast, NEW_ROW],
    ],
    [
      'keeps a remote removal of an unedited instruction',
      [FAST, NEW_ROW],
      [],
      [NEW_ROW],
    ],
    [
      'restores an edited instruction after a remote removal',
      [editedFast],
      [],
      [{ text: 'Fast overnight', remindOffsetMin: 480 }],
    ],
    [
      'does not repeat an addition that is already saved',
      [FAST, NEW_ROW],
      [FAST, { id: 'c', ...NEW_ROW }],
      [FAST, { id: 'c', ...NEW_ROW }],
    ],
  ])('%s', (_title, editedRows, latestRows, expected) => {
    const merged = mergeVisitContent(
      VISIT,
      { ...VISIT, instructions: editedRows },
      { ...VISIT, instructions: latestRows },
    );

    expect(merged.instructions).toEqual(expected);
  });
});
