import {
  findLastVisitDate,
  getPresetRanges,
  setRangeEnd,
  setRangeStart,
} from '../../../src/utils/diary/shareRange';

const today = '2027-03-08';

test('the last visit is the latest attended one before today', () => {
  const visits = [
    { startsAt: '2027-02-01', status: 'completed' },
    { startsAt: '2027-02-15', status: 'scheduled' },
    { startsAt: '2027-02-22', status: 'missed' },
    { startsAt: '2027-03-01', status: 'cancelled' },
    { startsAt: today, status: 'completed' },
    { startsAt: '2027-03-22', status: 'scheduled' },
  ];

  expect(findLastVisitDate({ visits, today, getDate: date => date })).toBe(
    '2027-02-15',
  );
});

test('without a last visit, the default range starts at the first entry', () => {
  const ranges = getPresetRanges({ today, firstDate: '2026-12-24' });

  expect(ranges.sinceLastVisit).toEqual({
    startDate: '2026-12-24',
    endDate: today,
  });
});

test('the default range includes an entry dated tomorrow by westward travel', () => {
  const ranges = getPresetRanges({ today, lastDate: '2027-03-09' });

  expect(ranges.sinceLastVisit.endDate).toBe('2027-03-09');
});

test.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2028-02-10', '2028-02-01', '2028-02-29'],
  ['2027-12-01', '2027-12-01', '2027-12-31'],
])('the month of %s is %s to %s', (date, startDate, endDate) => {
  expect(getPresetRanges({ today: date }).thisMonth).toEqual({
    startDate,
    endDate,
  });
});

test.each([
  [setRangeStart, '2027-04-02'],
  [setRangeEnd, '2027-02-02'],
])('%p with a date beyond the other bound moves both', (setBound, date) => {
  const range = { startDate: '2027-03-01', endDate: '2027-03-31' };

  expect(setBound(range, date)).toEqual({ startDate: date, endDate: date });
});
