import fc from 'fast-check';

import { parseDuration, splitDuration } from '../../src/utils/durations';
import {
  getListedTimeZone,
  searchTimeZones,
} from '../../src/utils/timeZoneSearch';

describe('durations', () => {
  test('parseDuration reverses splitDuration for every reminder offset', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 20160 }), offsetMin => {
        expect(
          parseDuration(splitDuration(offsetMin, ['days', 'hours', 'minutes'])),
        ).toBe(offsetMin);
      }),
      { seed: 1 },
    );
  });

  test.each([
    [' 8 ', 480],
    ['８', 480],
    ['-1', NaN],
    ['1,5', NaN],
    ['1e2', NaN],
  ])('parseDuration reads hours=%j as %d minutes', (hours, expected) => {
    expect(parseDuration({ hours })).toBe(expected);
  });
});

describe('time zone search', () => {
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
});
