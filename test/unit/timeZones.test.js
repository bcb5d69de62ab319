import fc from 'fast-check';

import {
  addDaysToDate,
  countDaysBetween,
  findInstants,
  formatWallClock,
  getStartOfDay,
  getUtcOffsetMin,
  toWallClock,
} from '../../src/utils/timeZones';

const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

test('converts an instant to the wall clock of a zone', () => {
  expect(toWallClock('2027-06-15T07:00:00Z', 'Europe/Brussels')).toEqual({
    date: '2027-06-15',
    time: '09:00',
  });
});

test('finds no instant for a time in a DST gap', () => {
  expect(
    findInstants({ date: '2027-03-28', time: '02:30' }, 'Europe/Berlin'),
  ).toEqual([]);
});

test('finds both instants of a time in a DST overlap', () => {
  expect(
    findInstants({ date: '2027-10-31', time: '02:30' }, 'Europe/Berlin'),
  ).toEqual(['2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z']);
});

test('finds one instant for a London time that repeats only in Berlin', () => {
  expect(
    findInstants({ date: '2027-10-31', time: '02:30' }, 'Europe/London'),
  ).toEqual(['2027-10-31T02:30:00.000Z']);
});

test('finds every instant again from its wall clock', () => {
  const minuteOf2027 = fc.integer({ min: 0, max: 365 * 24 * 60 });
  fc.assert(
    fc.property(minuteOf2027, fc.constantFrom(...ZONES), (minute, zone) => {
      const instant = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
      expect(findInstants(toWallClock(instant, zone), zone)).toContain(instant);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('starts a day at 01:00 where DST skips midnight', () => {
  expect(getStartOfDay('2027-09-05', 'America/Santiago')).toBe(
    '2027-09-05T04:00:00.000Z',
  );
});

test.each(['2027-03-14', '2027-03-28', '2027-09-26', '2027-10-03'])(
  'formats 02:30 on %s unchanged, although some zones skip it',
  date => {
    expect(formatWallClock({ date, time: '02:30' }, 'yyyy-MM-dd HH:mm')).toBe(
      `${date} 02:30`,
    );
  },
);

test('adds calendar days across a DST change', () => {
  expect(addDaysToDate('2027-03-27', 2)).toBe('2027-03-29');
});

test('counts calendar days across a DST change', () => {
  expect(countDaysBetween('2027-11-08', '2027-10-30')).toBe(-9);
});

test('throws for an unknown zone', () => {
  expect(() => getUtcOffsetMin(0, 'Mars/Olympus')).toThrow(
    'timeZone=Mars/Olympus',
  );
});
