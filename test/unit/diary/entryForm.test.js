import {
  findTimeError,
  resolveEntryTime,
  toEntryFields,
  toFormValues,
} from '../../../src/utils/diary/entryForm';
import { createEntry } from '../../support/data/diaryEntries';

const NEW_YORK = 'America/New_York';

const editEntry = (at, changes) => ({
  ...toFormValues(createEntry({ at })),
  ...changes,
});

const getEntryTime = at => {
  const { occurredAt, utcOffsetMin } = createEntry({ at });
  return { occurredAt, utcOffsetMin };
};

test('an unedited time in a repeated hour keeps its instant', () => {
  const at = '2027-11-07T01:30:20-05:00';

  expect(resolveEntryTime(editEntry(at), NEW_YORK)).toEqual(getEntryTime(at));
});

test('a date moved across a DST change takes the offset of that date', () => {
  const values = editEntry('2027-03-15T08:00-04:00', { date: '2027-03-13' });

  expect(resolveEntryTime(values, NEW_YORK)).toEqual(
    getEntryTime('2027-03-13T08:00-05:00'),
  );
});

test('a time edited after travel keeps the offset at which it was written', () => {
  const values = editEntry('2027-03-01T00:30+13:00', { time: '00:45' });

  expect(resolveEntryTime(values, 'Asia/Kathmandu')).toEqual(
    getEntryTime('2027-03-01T00:45+13:00'),
  );
});

test.each([
  ['2027-03-15', '09:00', null],
  ['2027-03-15', '09:01', 'futureTime'],
  ['2027-03-14', '02:30', 'nonexistentTime'],
])('at 09:00 on 15 March, %s %s gives the error %s', (date, time, expected) => {
  const values = editEntry('2027-03-15T08:00-04:00', { date, time });
  const now = '2027-03-15T09:00-04:00';

  expect(findTimeError(values, { now, timeZone: NEW_YORK })).toBe(expected);
});

test.each([
  ['symptom', { severity: 4, dose: null }],
  ['medication', { severity: null, dose: '10 mg' }],
  ['note', { severity: null, dose: null }],
])('a %s stores only its own fields', (type, expected) => {
  const values = editEntry(undefined, { type, severity: 4, dose: ' 10 mg ' });

  expect(toEntryFields(values, NEW_YORK)).toMatchObject(expected);
});
