import { createFormatters } from '../../src/utils/formatters';

const INSTANT = '2027-03-09T08:00:00Z';

const createBerlinFormatters = overrides =>
  createFormatters({
    language: 'en',
    timeZone: 'Europe/Berlin',
    is24Hour: true,
    isMonthFirst: false,
    ...overrides,
  });

test.each([
  [{}, 'Tue 9 March at 09:00'],
  [{ is24Hour: false, isMonthFirst: true }, 'Tue, March 9 at 9:00 AM'],
  [{ language: 'es' }, 'mar 9 de marzo a las 09:00'],
  [
    { language: 'es', timeZone: 'America/Phoenix' },
    'mar 9 de marzo a la 01:00',
  ],
])('formats an instant with the settings %j', (settings, expected) => {
  expect(createBerlinFormatters(settings).formatDateAtTime(INSTANT)).toBe(
    expected,
  );
});

test("omits the study time when the phone's zone data lacks the study's zone", () => {
  expect(
    createBerlinFormatters().appendStudyTime('09:00', INSTANT, 'Asia/Unlisted'),
  ).toBe('09:00');
});

test('omits the study time when another zone has the same offset', () => {
  expect(
    createBerlinFormatters().appendStudyTime('09:00', INSTANT, 'Europe/Paris'),
  ).toBe('09:00');
});

test.each([
  [45, '45 minutes'],
  [90, '1 hour 30 minutes'],
  [20160, '14 days'],
])('formats a duration of %i minutes', (durationMin, expected) => {
  expect(createBerlinFormatters().formatDuration(durationMin)).toBe(expected);
});

test('says "tomorrow" by the calendar, not after 24 hours', () => {
  const { formatDayDistance } = createBerlinFormatters();

  expect(
    formatDayDistance('2027-03-09T23:10:00Z', '2027-03-09T22:50:00Z'),
  ).toBe('tomorrow');
});

test.each([
  ['2027-03-09T07:59:30Z', 'Just now'],
  ['2027-03-09T05:20:00Z', '2 hours ago'],
  ['2027-03-08T08:00:00Z', 'Yesterday at 09:00'],
])('formats the age of %s', (instant, expected) => {
  expect(createBerlinFormatters().formatAge(instant, INSTANT)).toBe(expected);
});
