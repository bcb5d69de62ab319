import fc from 'fast-check';

import { parseDuration, splitDuration } from '../../src/utils/durations';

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
