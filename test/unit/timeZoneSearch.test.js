import {
  getListedTimeZone,
  searchTimeZones,
} from '../../src/utils/timeZoneSearch';

test.each([
  [' SÃO paulo', 'America/Sao_Paulo'],
  ['koln', 'Europe/Berlin'],
  ['Japan', 'Asia/Tokyo'],
  ['detroit', 'America/New_York'],
  ['london', 'Europe/London'],
])('the first result for %j is %s', (query, expected) => {
  expect(searchTimeZones(query)[0].timeZone).toBe(expected);
});

test.each([
  ['Canada', 'America/Toronto'],
  ['Australia', 'Australia/Sydney'],
])('the results for %j include %s', (query, timeZone) => {
  expect(searchTimeZones(query)).toContainEqual(
    expect.objectContaining({ timeZone }),
  );
});

test('getListedTimeZone resolves an alias', () => {
  expect(getListedTimeZone('Asia/Calcutta')).toBe('Asia/Kolkata');
});
